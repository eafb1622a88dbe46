const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins")

/** The app is in English only. Android would mirror it on a phone that is set to Arabic or Hebrew. */
module.exports = function withLeftToRightOnly(config) {
  return withAndroidManifest(config, (project) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(project.modResults)
    application.$["android:supportsRtl"] = "false"
    return project
  })
}
