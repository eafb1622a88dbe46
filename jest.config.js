function nodeProject(displayName, folder) {
  return {
    displayName,
    testEnvironment: "node",
    roots: [`<rootDir>/${folder}`],
    testMatch: ["**/*.test.ts"],
    transform: { "\\.ts$": "<rootDir>/test/jest/esbuildTransform.js" },
    runtime: "<rootDir>/test/jest/runtime.js",
    resolver: "<rootDir>/test/jest/resolver.js",
    moduleNameMapper: {
      "^@core/(.*)$": "<rootDir>/core/$1",
    },
  }
}

module.exports = {
  // Generous, since it only bounds a hang: no test measures speed.
  testTimeout: 120_000,
  workerIdleMemoryLimit: "1500MB",
  projects: [
    nodeProject("core", "core"),
    nodeProject("backend", "backend/src"),
    nodeProject("faults", "test/faults"),
    nodeProject("package", "test/package"),
    ...require("./test/app/jestProjects"),
  ],
}
