/** @file Android's `connectedDevice` foreground service, which keeps the process and its timers running. */

export type ServiceNotification = { channelName: string; title: string; body: string };

export type ForegroundService = {
  /**
   * Requires the Bluetooth permission and an app in the foreground. If the service is running, only
   * its notification changes.
   */
  start: (notification: ServiceNotification) => Promise<void>;
  stop: () => Promise<void>;
  openBatterySettings: () => Promise<void>;
};
