const SCOPES = [
  "alerts",
  "api",
  "app",
  "bench",
  "chat",
  "console",
  "db",
  "docs",
  "offers",
  "ops",
  "roles",
  "sign-in",
  "timesheets",
  "tooling",
]

module.exports = {
  extends: ["@commitlint/config-conventional"],
  rules: {
    "scope-enum": [2, "always", SCOPES],
    "body-empty": [2, "never"],
    "body-max-line-length": [0],
  },
}
