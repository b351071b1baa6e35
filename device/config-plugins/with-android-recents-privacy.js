const { CodeGenerator, withMainActivity } = require("expo/config-plugins");

const KOTLIN_STATEMENTS = `    if (Build.VERSION.SDK_INT >= Build.VERSION_CODES.TIRAMISU) {
      setRecentsScreenshotEnabled(false)
    }`;

/**
 * Config plugin that keeps balances out of the Recents screen on Android 13 and
 * later. Android takes that screenshot before JavaScript can cover the app.
 */
module.exports = function withAndroidRecentsPrivacy(config) {
  return withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: "recents-privacy",
      src: modConfig.modResults.contents,
      newSrc: KOTLIN_STATEMENTS,
      anchor: /super\.onCreate\(/,
      offset: 1,
      comment: "//",
    }).contents;
    return modConfig;
  });
};
