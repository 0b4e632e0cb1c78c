const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

// AsyncStorage caps its Android database at 6 MB by default, which is about 700 sessions.
const DATABASE_SIZE_MB = "1024";

module.exports = function withAndroidStorageLimit(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      DATABASE_SIZE_MB,
    );
    return gradleConfig;
  });
};
