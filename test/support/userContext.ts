/** @file A `UserContext` on stand-ins and a virtual clock, for service tests that need no emulator. */

import { createVirtualClock } from '../../dev/clock/virtualClock';
import { createDevPlatform } from '../../dev/createDevPlatform';
import { createProfileRepository } from '../../src/data/repositories/profileRepository';
import { createSampleRepository } from '../../src/data/repositories/sampleRepository';
import { createJsonStore } from '../../src/data/store/jsonStore';
import { createLocalStore } from '../../src/data/store/localStore';
import { createLanguageService } from '../../src/services/language/languageService';
import { DEFAULT_NOW, DEFAULT_TIME_ZONE } from './time';

/** To simulate a restart, pass the `clock`, `keyValueStore` and `simulator` of an earlier context. */
export async function createTestContext({
  now = DEFAULT_NOW,
  timeZone = DEFAULT_TIME_ZONE,
  clock = createVirtualClock(Date.parse(now), timeZone),
  storeHealthData = true,
  ...platformOptions
} = {}) {
  const { platform, controls } = createDevPlatform({ clock, ...platformOptions });
  const user = { id: 'user-1', email: 'wearer@example.com' };
  const store = createLocalStore(user.id, platform);
  await store.setHealthStorageEnabled(storeHealthData);
  const context = {
    platform,
    user,
    store,
    language: createLanguageService(
      platform,
      createJsonStore(platform.keyValueStore, 'device/', platform.logError),
    ),
    samples: createSampleRepository(store),
    profile: createProfileRepository(store),
  };
  return { context, controls, clock };
}
