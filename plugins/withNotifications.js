/** @file Configures Notifee on Android: the foreground service's type and the status bar icon. */

const { copyFile, mkdir } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const SERVICE_NAME = 'app.notifee.core.ForegroundService';

/** Notifee declares a `shortService`, which Android 14 ends after about three minutes. */
function withConnectedDeviceService(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    application.service = [
      ...(application.service ?? []).filter(({ $ }) => $['android:name'] !== SERVICE_NAME),
      {
        $: {
          'android:name': SERVICE_NAME,
          'android:exported': 'false',
          'android:foregroundServiceType': 'connectedDevice',
          'tools:replace': 'android:foregroundServiceType',
        },
      },
    ];
    return manifestConfig;
  });
}

function withSmallIcon(config, iconPath) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const outputDirectory = path.join(platformProjectRoot, 'app/src/main/res/drawable-xxxhdpi');
      await mkdir(outputDirectory, { recursive: true });
      await copyFile(
        path.resolve(projectRoot, iconPath),
        path.join(outputDirectory, 'notification_icon.png'),
      );
      return modConfig;
    },
  ]);
}

/** `iconPath` names a white 96 × 96 PNG with a transparent background. */
module.exports = function withNotifications(config, { iconPath }) {
  return withSmallIcon(withConnectedDeviceService(config), iconPath);
};
