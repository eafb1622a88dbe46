import { modelName, osName } from "expo-device"

/** What the list of signed-in devices calls this one: its model, not the name its owner gave it. */
export function deviceName(): string {
  return modelName ?? `${osName ?? "Mobile"} device`
}
