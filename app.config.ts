import type { ExpoConfig } from "expo/config"

import { version } from "./package.json"

const NAVY = "#26567B"
const APP_ID = process.env.APP_ID ?? "com.example.shifttimesheet"
/** Both stores refuse an upload whose number is not higher than the last one's. */
const BUILD_NUMBER = Number(process.env.BUILD_NUMBER || 1)
const MAPS_KEY = process.env.GOOGLE_MAPS_API_KEY

const CAMERA_REASON = "The camera takes the photos that you send in messages."

const config: ExpoConfig = {
  name: "Shift Timesheet",
  slug: "shift-timesheet",
  scheme: "shifttimesheet",
  version,
  // scripts/build-web makes the browser build.
  platforms: ["ios", "android"],
  orientation: "default",
  userInterfaceStyle: "light",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // The share sheet's Save Image needs it.
      NSPhotoLibraryAddUsageDescription: "A photo from a message is saved when you ask for that.",
    },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    // A backup would carry one person's cached shifts and messages to another device.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/icon-foreground.png",
      monochromeImage: "./assets/icon-foreground.png",
      backgroundColor: NAVY,
    },
    blockedPermissions: [
      "android.permission.ACCESS_BACKGROUND_LOCATION",
      "android.permission.RECORD_AUDIO",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  extra: { hasMapsKey: Boolean(MAPS_KEY) },
  plugins: [
    // A plugin that is listed earlier makes its changes later, so ours have the last word.
    "./plugins/withoutUnusedCapabilities",
    "./plugins/withStorageOutOfBackups",
    "./plugins/withLeftToRightOnly",
    // An app that is built with Xcode 27 stops at launch unless it has a scene manifest.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    "expo-dev-client",
    "expo-font",
    "expo-sharing",
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      { image: "./assets/icon-foreground.png", imageWidth: 220, backgroundColor: NAVY },
    ],
    ["expo-notifications", { icon: "./assets/icon-notification.png", color: NAVY }],
    [
      "expo-camera",
      { cameraPermission: CAMERA_REASON, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: "You choose the photos that you send in messages.",
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
      },
    ],
    [
      // A share that the user starts keeps running with the screen off, on "while in use" alone.
      "expo-location",
      {
        locationWhenInUsePermission:
          "Your location is read only while you share it in a conversation.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // The App Store refuses an upload without it, since the library links Core Motion.
        motionUsagePermission: "This app never reads your motion or fitness activity.",
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: false,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: MAPS_KEY, iosGoogleMapsApiKey: MAPS_KEY }],
  ],
}

export default config
