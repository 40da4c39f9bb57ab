/** @file The globals through which browser tests and screenshots drive the development entry. */

import type { navigationRef } from '../src/app/navigation/navigationRef';
import type { DeviceLocale } from '../src/platform/DeviceLocale';
import type { Services } from '../src/services/createServices';
import type { DevControls } from './createDevPlatform';
import type { skipStudyNight } from './seed/skipStudyNight';
import type { WearerSeeder } from './seed/wearerSeeder';

declare global {
  /** The clock's first instant, if it is set before the bundle loads. A reload continues the clock. */
  var dawnringStartTs: number | undefined;
  /** Omits the panel and the phone frame, if it is set before the bundle loads. */
  var dawnringHidesPanel: boolean | undefined;
  /** The phone's region settings, if they are set before the bundle loads. */
  var dawnringDeviceLocale: DeviceLocale | undefined;
  /** Sets the emulated system text size, where 2 is 200%. */
  var setFontScale: (fontScale: number) => void;
  var dawnring: {
    services: Services;
    controls: DevControls;
    navigation: typeof navigationRef;
    seeder: WearerSeeder;
    skipStudyNight: typeof skipStudyNight;
  };
}
