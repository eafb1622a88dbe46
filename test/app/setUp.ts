import { configure } from "@testing-library/react-native"

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
)
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
)
// Without its native half, MMKV uses a memory store of its own.
jest.mock("react-native-nitro-modules", () => ({}))
jest.mock("expo-font", () => ({ useFonts: () => [true, null], isLoaded: () => true }))

// Generous, since it only bounds a hang on a busy machine.
configure({ asyncUtilTimeout: 20_000 })

// In development React records a stack for every element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10

// Replies come from a real server at their own pace, so no test can wrap them all in act().
const printError = console.error
console.error = (...args) => {
  if (!String(args[0]).includes("not wrapped in act")) printError(...args)
}
