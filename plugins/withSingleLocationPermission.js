/**
 * @file Removes the Bluetooth plugin's second copy of the location permissions.
 * Its `maxSdkVersion="30"` would block workout routes on Android 12 and later.
 */

const { withAndroidManifest } = require('expo/config-plugins');

module.exports = function withSingleLocationPermission(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    delete manifestConfig.modResults.manifest['uses-permission-sdk-23'];
    return manifestConfig;
  });
};
