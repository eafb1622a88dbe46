const { CodeGenerator, withAppDelegate } = require("expo/config-plugins")

const EXCLUDE_FOLDER = `\
    if var storage = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first?
      .appendingPathComponent("mmkv", isDirectory: true) {
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? FileManager.default.createDirectory(at: storage, withIntermediateDirectories: true)
      try? storage.setResourceValues(values)
    }`

/**
 * Keeps MMKV's folder, which holds cached pay and messages, out of iOS backups. The folder is marked
 * at each launch and stays where it is. iOS may empty the Caches folder, so moving it there could
 * lose a queued check-in.
 */
module.exports = function withStorageOutOfBackups(config) {
  return withAppDelegate(config, (project) => {
    project.modResults.contents = CodeGenerator.mergeContents({
      src: project.modResults.contents,
      newSrc: EXCLUDE_FOLDER,
      tag: "storage-out-of-backups",
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: "//",
    }).contents
    return project
  })
}
