/** @file What each seed function receives. */

import type { TimeRange } from '../../src/domain/time/timeZone';
import type { UserServices } from '../../src/services/createUserServices';
import type { DevControls } from '../createDevPlatform';

export type SeedContext = {
  services: UserServices;
  controls: DevControls;
  /** The period to fill. It ends now. */
  range: TimeRange;
  timeZone: string;
};
