/** @file Fills a signed-in account with a wearer's data, through the production services. */

import type { ConsentChoice } from '../../src/domain/account/consent';
import { MS_PER_DAY } from '../../src/domain/time/units';
import type { UserServices } from '../../src/services/createUserServices';
import type { DevControls } from '../createDevPlatform';
import { seedBatteryLog } from './seedBatteryLog';
import { seedBreathingStudy } from './seedBreathingStudy';
import type { SeedContext } from './SeedContext';
import { seedCycle } from './seedCycle';
import { seedHeartRateAlert } from './seedHeartRateAlert';
import { seedMedications } from './seedMedications';
import { seedProfile } from './seedProfile';
import { seedRing } from './seedRing';
import { seedTags } from './seedTags';
import { seedWorkouts } from './seedWorkouts';
import { WEARER_HISTORY_DAY_COUNT } from './testLogins';

export type SeedOptions = { dayCount?: number } & Partial<Pick<ConsentChoice, 'aiInsights'>>;

/** They run in order, once per phone. Deterministic record ids keep a second phone from duplicating data. */
const SEED_FUNCTIONS: ((context: SeedContext) => Promise<void>)[] = [
  seedProfile,
  seedRing,
  seedBreathingStudy,
  seedWorkouts,
  seedCycle,
  seedBatteryLog,
  seedHeartRateAlert,
  seedMedications,
  seedTags,
];

export async function seedWearer(
  services: UserServices,
  controls: DevControls,
  { dayCount = WEARER_HISTORY_DAY_COUNT, aiInsights = true }: SeedOptions = {},
): Promise<void> {
  const now = controls.clock.getNow();
  const range = { start: now - dayCount * MS_PER_DAY, end: now };
  const context = { services, controls, range, timeZone: controls.clock.getTimeZone() };
  await services.consent.save({ storeHealthData: true, aiInsights });
  for (const seedFeature of SEED_FUNCTIONS) await seedFeature(context);
  await services.onboarding.complete();
}
