/** @file Raises Android's AsyncStorage limit, which is 6 MB by default. */

const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

module.exports = function withAsyncStorageSize(config, { sizeMb }) {
  return withGradleProperties(config, (propertiesConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      propertiesConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeMb),
    );
    return propertiesConfig;
  });
};
