const ESM_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "expo",
  "@expo",
  "tamagui",
  "@tamagui",
  "@reduxjs",
  "react-redux",
  "immer",
]

/** The key under which the preset names Babel, so that our transform takes its place. */
const SOURCE_FILES = "\\.[jt]sx?$"

function phoneProject(platform) {
  return {
    displayName: platform,
    // With a fixed id, every checkout on a machine shares one cache of compiled packages.
    id: `shift-timesheet-${platform}`,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/app"],
    testMatch: ["**/*.test.ts?(x)"],
    transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join("|")}))`],
    moduleNameMapper: {
      "^tamagui$": "<rootDir>/app/config/tamaguiParts.ts",
      "^@/(.*)$": "<rootDir>/app/$1",
      "^@core/(.*)$": "<rootDir>/core/$1",
      "^@assets/(.*)$": "<rootDir>/assets/$1",
      "^@test/(.*)$": "<rootDir>/test/$1",
      "^lucide-react-native/icons/(.*)$":
        "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
    },
    transform: {
      [SOURCE_FILES]: [
        "<rootDir>/test/app/transform.js",
        require(`jest-expo/${platform}/jest-preset`).transform[SOURCE_FILES][1],
      ],
    },
    runtime: "<rootDir>/test/jest/runtime.js",
    globalSetup: "<rootDir>/test/app/standIn/start.js",
    globalTeardown: "<rootDir>/test/app/standIn/stop.js",
    setupFilesAfterEnv: ["<rootDir>/test/app/setUp.ts"],
  }
}

module.exports = [phoneProject("ios"), phoneProject("android")]
