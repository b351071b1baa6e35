const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

const SWIFT_STATEMENTS = `    var documentsURL = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? documentsURL.setResourceValues(resourceValues)`;

/**
 * Config plugin that keeps the database and the receipts out of personal iCloud
 * backups. expo-file-system has no API for this attribute.
 */
module.exports = function withIosBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: "backup-exclusion",
      src: modConfig.modResults.contents,
      newSrc: SWIFT_STATEMENTS,
      anchor:
        /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: "//",
    }).contents;
    return modConfig;
  });
};
