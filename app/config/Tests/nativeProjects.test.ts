import { execFileSync } from "node:child_process"

const { ios, android } = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"],
    { encoding: "utf8", env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" } },
  ),
)._internal.modResults

test.each(["Camera", "LocationWhenInUse", "Motion", "PhotoLibrary", "PhotoLibraryAdd"])(
  "iOS is given a reason of our own for %s",
  (use) => {
    expect(ios.infoPlist[`NS${use}UsageDescription`]).toMatch(/^[^$]+\.$/)
  },
)

test("Android keeps to the light, left-to-right look whatever the phone is set to", () => {
  expect(android.manifest.manifest.application[0].$["android:supportsRtl"]).toBe("false")
  expect(android.strings.resources.string).toContainEqual(
    expect.objectContaining({
      $: expect.objectContaining({ name: "expo_system_ui_user_interface_style" }),
      _: "light",
    }),
  )
})
