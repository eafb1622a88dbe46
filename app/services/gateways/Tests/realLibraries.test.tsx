// Every gateway, on its library's real JavaScript. Only the native half of each library is replaced.
import { AppState, Linking, Platform } from "react-native"

import type { Gateways } from "../gateways"

const granted = async () => ({ status: "granted", granted: true, canAskAgain: true })
const keychain = new Map<string, string>()
let following = false

/** What each native module does here, on top of jest-expo's empty one. */
const behaviour = {
  ExpoClipboard: { setStringAsync: jest.fn(async () => true) },
  ExpoCrypto: { getRandomValues: (bytes: Uint8Array) => bytes.fill(0xab) },
  ExpoDevice: { modelName: "Sample Phone 3" },
  ExpoDocumentPicker: { getDocumentAsync: async () => ({ canceled: true, assets: null }) },
  ExpoIntentLauncher: { startActivity: jest.fn(async () => ({ resultCode: -1 })) },
  ExpoLocation: {
    getForegroundPermissionsAsync: granted,
    requestForegroundPermissionsAsync: granted,
    hasServicesEnabledAsync: async () => true,
    hasStartedLocationUpdatesAsync: async () => following,
    startLocationUpdatesAsync: jest.fn(async () => void (following = true)),
    stopLocationUpdatesAsync: async () => void (following = false),
  },
  ExpoNetwork: { getNetworkStateAsync: async () => ({ isConnected: true }) },
  ExpoNotificationChannelManager: { setNotificationChannelAsync: jest.fn(async () => null) },
  ExpoNotificationPermissionsModule: { getPermissionsAsync: granted },
  ExpoNotificationScheduler: { scheduleNotificationAsync: jest.fn(async (id: string) => id) },
  ExpoSecureStore: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getValueWithKeySync: (key: string) => keychain.get(key) ?? null,
    setValueWithKeySync: jest.fn((value: string, key: string) => void keychain.set(key, value)),
    deleteValueWithKeyAsync: async (key: string) => void keychain.delete(key),
  },
  ExpoSharing: { shareAsync: jest.fn(async () => undefined) },
  ExpoTaskManager: { EVENT_NAME: "task", notifyTaskFinishedAsync: jest.fn(async () => undefined) },
  ExponentImagePicker: {
    launchImageLibraryAsync: async () => ({
      canceled: false,
      assets: [{ uri: "file:///a.heic", fileName: null, mimeType: "image/heic", fileSize: 9 }],
    }),
  },
}

// The map's library looks up its native view as it loads, and has no logic of its own here.
jest.mock("react-native-maps", () => ({}))

const native: Record<string, any> = {}
let gateways: Gateways

beforeAll(() => {
  const core = require("expo-modules-core")
  const emptyModule = core.requireOptionalNativeModule
  const find = (name: string) => {
    // The libraries behave differently in Expo Go, which cannot run this app.
    if (name === "ExpoGo") return null
    const empty = emptyModule(name)
    if (!behaviour[name]) return empty
    const emitter = new core.NativeModule()
    const { addListener, removeListeners, ...methods } = empty ?? {}
    return (native[name] ??= Object.assign(
      emitter,
      { __expo_module_name__: name },
      methods,
      behaviour[name],
    ))
  }
  core.requireOptionalNativeModule = find
  core.requireNativeModule = (name: string) =>
    find(name) ?? (name === "ExpoGo" ? null : new core.NativeModule())
  gateways = require("../createGateways").createGateways()
})

test("storage keeps JSON, and the token goes to a keychain entry that stays on this device", async () => {
  const { storage, token } = gateways
  storage.write("user.sample", { at: 1 })
  expect([storage.read("user.sample"), storage.keys()]).toEqual([{ at: 1 }, ["user.sample"]])
  storage.remove("user.sample")
  expect(storage.read("user.sample")).toBeUndefined()

  token.write("secret")
  expect(behaviour.ExpoSecureStore.setValueWithKeySync.mock.calls).toEqual([
    ["secret", "session-token", { keychainAccessible: 1 }],
  ])
  expect(token.read()).toBe("secret")
  await token.clear()
  expect(token.read()).toBeNull()
})

test("the device names itself and makes UUIDs", () => {
  expect(gateways.deviceName()).toBe("Sample Phone 3")
  expect(gateways.randomId()).toBe("abababab-abab-4bab-8bab-abababababab")
})

test("changes of link and of foreground are heard", () => {
  const heard = jest.fn()
  gateways.network.onChange(heard)
  gateways.lifecycle.onChange(heard)
  native.ExpoNetwork.emit("onNetworkStateChanged", { isConnected: false })
  native.ExpoNetwork.emit("onNetworkStateChanged", { isConnected: true })
  const [, onAppState] = jest.mocked(AppState.addEventListener).mock.calls.at(-1)!
  onAppState("inactive")
  onAppState("background")
  expect(heard.mock.calls).toEqual([[false], [true], [false]])
})

test("text is copied, and a link that nothing opens says so", async () => {
  expect(await gateways.links.copy("ABCD2345")).toBe(true)
  expect(behaviour.ExpoClipboard.setStringAsync).toHaveBeenCalledWith("ABCD2345", {})
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error("No app handles it"))
  expect(await gateways.links.open("tel:1")).toBe(false)
})

test("an alert is displayed at once, on Android in the channel that was made for it", async () => {
  await gateways.push.register()
  const alert = { id: "a", type: "offer", refId: "r", orgName: "Sample Events", text: "New offer" }
  await gateways.push.show(alert as never)
  const [, content, trigger] = behaviour.ExpoNotificationScheduler.scheduleNotificationAsync.mock
    .calls[0] as any[]
  expect(content).toMatchObject({ title: "Sample Events", body: "New offer" })
  const channels = behaviour.ExpoNotificationChannelManager.setNotificationChannelAsync.mock
    .calls as any[]
  expect(trigger).toEqual(
    Platform.OS === "ios" ? null : { type: "channel", channelId: channels[0][0] },
  )
})

test("a position from the system's task reaches the listener", async () => {
  const { location } = gateways
  expect(await location.ask()).toBe(true)
  await location.follow()
  const [taskName] = behaviour.ExpoLocation.startLocationUpdatesAsync.mock.calls[0] as any[]
  const moved = jest.fn(async () => undefined)
  location.onMove(moved)
  const data = { locations: [{ coords: { latitude: 51.45, longitude: -2.59 } }] }
  native.ExpoTaskManager.emit("task", {
    data,
    error: null,
    executionInfo: { taskName, eventId: "1" },
  })
  await new Promise(setImmediate)
  expect(moved).toHaveBeenCalledWith({ lat: 51.45, lng: -2.59 })
  await location.stop()
  expect(following).toBe(false)
})

test("a photo is picked, a closed picker gives nothing, and a file is opened", async () => {
  const { media } = gateways
  expect(await media.pickPhoto()).toMatchObject({ name: "Photo.jpg", mimeType: "image/heic" })
  expect(await media.pickFile()).toBeNull()
  await media.open("file:///cache/Rota.pdf", "Rota.pdf")
  const [viewed, shared] = [
    behaviour.ExpoIntentLauncher.startActivity,
    behaviour.ExpoSharing.shareAsync,
  ]
  const calls = [...viewed.mock.calls, ...shared.mock.calls] as any[]
  expect(calls.map(([first]) => first)).toEqual([
    Platform.OS === "ios" ? "file:///cache/Rota.pdf" : "android.intent.action.VIEW",
  ])
})
