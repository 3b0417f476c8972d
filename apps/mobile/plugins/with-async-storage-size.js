const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// Android's default of 6 MB cannot hold 2,500 items with long notes.
const DATABASE_SIZE_MB = 50;

module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return gradleConfig;
  });
};
