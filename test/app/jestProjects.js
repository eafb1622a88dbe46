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
  "@formatjs",
]

function phoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/app"],
    testMatch: ["**/*.test.ts?(x)"],
    transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join("|")}))`],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/app/$1",
      "^@core/(.*)$": "<rootDir>/core/$1",
      "^@assets/(.*)$": "<rootDir>/assets/$1",
      "^@test/(.*)$": "<rootDir>/test/$1",
      "^lucide-react-native/icons/(.*)$":
        "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
    },
    runtime: "<rootDir>/test/app/commonJsRuntime.js",
    globalSetup: "<rootDir>/test/app/standIn/start.js",
    globalTeardown: "<rootDir>/test/app/standIn/stop.js",
    setupFilesAfterEnv: ["<rootDir>/test/app/setUp.ts"],
  }
}

module.exports = [phoneProject("ios"), phoneProject("android")]
