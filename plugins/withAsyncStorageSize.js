const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

// Ten years at two entries a day take about 20 MB. Android's default limit is 6 MB.
const DATABASE_SIZE_MB = 200;

module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(DATABASE_SIZE_MB),
    );
    return gradleConfig;
  });
};
