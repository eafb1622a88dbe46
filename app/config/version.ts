import Constants from "expo-constants"

/** The version in package.json when this build was made. */
export function appVersion(): string | undefined {
  return Constants.expoConfig?.version
}
