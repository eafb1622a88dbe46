// Generates the iOS and Android projects, which needs no SDK, and checks what they ask of the system.
import assert from "node:assert/strict"
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { after, test } from "node:test"

import plist from "@expo/plist"
import configPlugins from "expo/config-plugins.js"

import { ROOT, runTool } from "../../scripts/lib/run.mjs"

const project = mkdtempSync(join(tmpdir(), "native-"))
after(() => rmSync(project, { recursive: true }))
for (const name of ["app.config.ts", "package.json", "assets", "plugins"]) {
  cpSync(join(ROOT, name), join(project, name), { recursive: true })
}
symlinkSync(join(ROOT, "node_modules"), join(project, "node_modules"))
// With a key, the maps plugin edits the same Swift function as ours and the scene support do.
const env = { CI: "1", GOOGLE_MAPS_API_KEY: "sample-key", BUILD_NUMBER: "7" }
runTool("expo", ["prebuild", "--no-install"], { cwd: project, env, stdio: "pipe" })

const read = (path) => readFileSync(join(project, path), "utf8")
const info = plist.default.parse(read("ios/ShiftTimesheet/Info.plist"))
const appDelegate = read("ios/ShiftTimesheet/AppDelegate.swift")
const readManifest = async (folder) =>
  (await configPlugins.AndroidConfig.Manifest.readAndroidManifestAsync(join(folder, MANIFEST)))
    .manifest
const MANIFEST = "src/main/AndroidManifest.xml"
const manifest = await readManifest(join(project, "android/app"))

test("iOS starts the app from a scene, whose delegate exists", () => {
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication
  const delegate = read("node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift")
  assert.ok(delegate.includes(`@objc(${scene.UISceneDelegateClassName})`))
  assert.match(appDelegate, /class AppDelegate: .*ExpoReactNativeFactoryProvider/)
  assert.doesNotMatch(appDelegate, /startReactNative/)
  assert.match(appDelegate, /provideAPIKey\("sample-key"\)/)
})

test("iOS has no entitlement, and location is its only background mode", () => {
  const entitlements = plist.default.parse(read("ios/ShiftTimesheet/ShiftTimesheet.entitlements"))
  assert.deepEqual(Object.keys(entitlements), [])
  assert.deepEqual(info.UIBackgroundModes, ["location"])
  assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false)
})

test("iOS can ask for these permissions only, each with a reason of its own", () => {
  const asked = Object.keys(info).filter((key) => key.endsWith("UsageDescription"))
  assert.deepEqual(
    asked.map((key) => key.replace(/^NS|UsageDescription$/g, "")).sort(),
    // LocalNetwork is the development launcher's, and a build phase takes it out of a release.
    ["Camera", "LocalNetwork", "LocationWhenInUse", "Motion", "PhotoLibrary", "PhotoLibraryAdd"],
  )
  for (const key of asked) assert.match(info[key], /^[^$]+\.$/)
  assert.match(read("ios/ShiftTimesheet.xcodeproj/project.pbxproj"), /Strip Local Network Keys/)
})

test("iOS leaves the folder that MMKV uses out of backups, before the app starts", () => {
  const mmkv = read("node_modules/react-native-mmkv/ios/HybridMMKVPlatformContext.swift")
  assert.match(mmkv, /return \.documentDirectory[^]*appendingPathComponent\("mmkv"/)
  // With an app group, MMKV would use another folder.
  assert.equal(info.AppGroupIdentifier, undefined)
  assert.match(
    appDelegate,
    /\.documentDirectory[^]*"mmkv"[^]*isExcludedFromBackup = true[^]*setResourceValues[^]*ExpoReactNativeFactory\(/,
  )
})

test("Android has these permissions only, counting those that its npm libraries add", async () => {
  const ask = (...args) =>
    JSON.parse(
      runTool("expo-modules-autolinking", [...args, "-p", "android", "--json"], { stdio: "pipe" }),
    )
  const libraries = [
    ...ask("resolve").modules.flatMap(({ projects }) => projects.map((one) => one.sourceDir)),
    ...Object.values(ask("react-native-config").dependencies).map(
      (one) => one.platforms.android.sourceDir,
    ),
  ].filter((folder) => existsSync(join(folder, MANIFEST)))
  const declared = [manifest, ...(await Promise.all(libraries.map(readManifest)))].flatMap(
    (one) => one?.["uses-permission"] ?? [],
  )
  const nameOf = ({ $ }) => $["android:name"].replace("android.permission.", "")
  const removed = declared.filter(({ $ }) => $["tools:node"] === "remove").map(nameOf)
  const kept = new Set(declared.map(nameOf).filter((name) => !removed.includes(name)))
  assert.deepEqual([...kept].sort(), [
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "ACCESS_NETWORK_STATE",
    "ACCESS_WIFI_STATE",
    "CAMERA",
    "FOREGROUND_SERVICE",
    "FOREGROUND_SERVICE_LOCATION",
    "INTERNET",
    "POST_NOTIFICATIONS",
    "READ_EXTERNAL_STORAGE",
    "RECEIVE_BOOT_COMPLETED",
    "VIBRATE",
    "WRITE_EXTERNAL_STORAGE",
  ])
})

test("Android makes no backup, and keeps to the light, left-to-right look", () => {
  const [{ $: application }] = manifest.application
  assert.equal(application["android:allowBackup"], "false")
  assert.equal(application["android:supportsRtl"], "false")
  assert.match(
    read("android/app/src/main/res/values/strings.xml"),
    /user_interface_style"[^>]*>light</,
  )
})

test("both projects carry the build number", () => {
  assert.equal(info.CFBundleVersion, "7")
  assert.match(read("android/app/build.gradle"), /versionCode 7\b/)
})
