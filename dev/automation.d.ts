/** @file The globals through which browser tests and screenshots drive the development entry. */

import type { navigationRef } from '../src/app/navigation/navigationRef';
import type { Services } from '../src/services/createServices';
import type { DevControls } from './createDevPlatform';

declare global {
  /** The clock's first instant, if it is set before the bundle loads. */
  var dawnringStartTs: number | undefined;
  var dawnring: { services: Services; controls: DevControls; navigation: typeof navigationRef };
}
