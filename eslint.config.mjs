import js from "@eslint/js"
import { defineConfig, globalIgnores } from "eslint/config"
import prettier from "eslint-config-prettier"
import { createTypeScriptImportResolver } from "eslint-import-resolver-typescript"
import { importX } from "eslint-plugin-import-x"
import reactHooks from "eslint-plugin-react-hooks"
import globals from "globals"
import typescript from "typescript-eslint"

const TESTS = ["test/**", "**/Tests/**", "**/tests/**", "**/*.test.*"]
const SOURCE = ["index.tsx", "{app,bench,console,core,backend/src}/**/*.{ts,tsx}"]
const FRONT_END = ["index.tsx", "{app,console}/**/*.{ts,tsx}"]

/** Who may not import what. docs/architecture.md gives the reasons. */
const ZONES = [
  {
    target: "./core",
    from: ["./app", "./backend", "./console"],
    message: "core stands alone.",
  },
  {
    target: "./backend",
    from: ["./app", "./console"],
    message: "The server shares code with the apps only through core.",
  },
  {
    target: ["./app", "./console", "./index.tsx"],
    from: "./backend",
    message: "The apps share code with the server only through core.",
  },
  {
    target: ["./app", "./index.tsx"],
    from: ["./console", "./core/contract/index.ts", "./core/contract/payroll.ts"],
    message: "Charge rates, profit and export must stay out of the phone bundles.",
  },
  {
    target: "./app/components",
    from: ["./app/screens", "./app/navigators"],
    message: "Components take props, and know no screen or navigator.",
  },
  {
    target: ["./app/services", "./app/store"],
    from: "./app/screens",
    except: ["./ScreenProps.ts"],
    message: "Screens use services, never the reverse.",
  },
  {
    target: ["services", "gateways", "database", "jobs"].map((name) => `./backend/src/${name}`),
    from: "./backend/src/routes",
    message: "Routes use services, never the reverse.",
  },
  {
    target: "./backend/src/services",
    from: "./backend/src/middleware",
    message: "Middleware uses services, never the reverse.",
  },
  {
    target: ["./backend/src/gateways", "./backend/src/database"],
    from: "./backend/src/services",
    message: "Services use gateways and the database, never the reverse.",
  },
]

const RAW_TEXT = {
  regex: "^(react-native|tamagui)$",
  importNames: ["Text", "Paragraph", "SizableText"],
  message: "Use AppText or Heading.",
}
const DEVICE = {
  regex:
    "^(react-native-mmkv|expo-(secure-store|location|notifications|file-system|sharing|network|task-manager|clipboard|image-picker|document-picker|image-manipulator))(/|$)",
  message: "Only services/gateways and services/offline touch the device and its storage.",
}
const FETCHING = {
  regex: "^(@react-navigation/|react-redux$|@/store/hooks$|@/services/api/(api|client|\\w+Api)$)",
  message: "Components take props; they neither fetch nor navigate.",
}
const WHOLE_LIBRARY = {
  regex: "^(date-fns|lucide-react-native)$",
  message: "Import by subpath, so that the bundle holds only what is used.",
}
const BEYOND_CORE = {
  regex: "^(?!\\.|@core/|zod(/|$)|date-fns/|@date-fns/tz(/|$))",
  message: "core imports only zod, date-fns (by subpath) and @date-fns/tz.",
}

function forbid(files, patterns, ignores = []) {
  const options = { patterns: patterns.map((pattern) => ({ ...pattern, allowTypeImports: true })) }
  return {
    files,
    ignores: [...TESTS, ...ignores],
    rules: { "@typescript-eslint/no-restricted-imports": ["error", options] },
  }
}

const first = (pattern) => ({ pattern, group: "external", position: "before" })

export default defineConfig(
  globalIgnores([
    "dist",
    "data",
    ".expo",
    "ios",
    "android",
    "coverage",
    "test-results",
    "**/generated",
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  prettier,
  {
    languageOptions: { globals: { ...globals.node, ...globals.browser, ...globals.jest } },
    plugins: { "import-x": importX },
    settings: {
      "import-x/extensions": [".ts", ".tsx"],
      "import-x/parsers": { "@typescript-eslint/parser": [".ts", ".tsx"] },
      "import-x/ignore": ["node_modules", "generated"],
      "import-x/internal-regex": "^@(core|assets)?/",
      "import-x/resolver-next": [createTypeScriptImportResolver({ project: "tsconfig.json" })],
    },
    rules: {
      eqeqeq: ["error", "smart"],
      "@typescript-eslint/no-require-imports": "off",
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", varsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
      "import-x/no-duplicates": "error",
      "import-x/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          pathGroups: [first("react"), first("react-native"), first("expo{,-*,-*/**}")],
          pathGroupsExcludedImportTypes: [],
          distinctGroup: false,
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: SOURCE,
    ignores: TESTS,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "import-x/no-cycle": ["error", { ignoreExternal: true }],
      "import-x/no-restricted-paths": ["error", { basePath: import.meta.dirname, zones: ZONES }],
    },
  },
  {
    files: FRONT_END,
    plugins: { "react-hooks": reactHooks },
    rules: { "react-hooks/rules-of-hooks": "error", "react-hooks/exhaustive-deps": "error" },
  },
  // A later entry replaces an earlier one's list for the files that both match.
  forbid(["core/**"], [BEYOND_CORE]),
  forbid(FRONT_END, [RAW_TEXT, WHOLE_LIBRARY, DEVICE]),
  forbid(["app/services/{gateways,offline}/**"], [RAW_TEXT, WHOLE_LIBRARY]),
  forbid(["app/components/**"], [RAW_TEXT, WHOLE_LIBRARY, DEVICE, FETCHING]),
  forbid(["app/components/Common/{AppText,Heading}.tsx"], [WHOLE_LIBRARY, DEVICE, FETCHING]),
  { files: TESTS, rules: { "@typescript-eslint/no-explicit-any": "off" } },
)
