const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/** Android's AsyncStorage is full at 6 MB unless the build says otherwise. */
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (gradle) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      "AsyncStorage_db_size_in_MB",
      String(megabytes),
    );
    return gradle;
  });
