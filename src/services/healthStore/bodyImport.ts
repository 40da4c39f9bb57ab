/** @file Copies the health store's latest height or weight to the profile. */

import { bodyImportsValue } from '../../data/collections/healthStore';
import { getProfileLimits } from '../../domain/account/profileLimits';
import type { BodyType } from '../../domain/healthStore/dataTypes';
import type { Measurement } from '../../domain/healthStore/healthRecord';
import { roundToDecimals } from '../../domain/math/arithmetic';
import type { Platform } from '../../platform/Platform';
import type { UserContext } from '../UserContext';

const PROFILE_FIELDS = { height: 'heightCm', weight: 'weightKg' } as const;

/** Returns null for a value that the profile form would reject. */
async function readValidMeasurement(
  { healthStore, clock }: Platform,
  type: BodyType,
): Promise<Measurement | null> {
  const now = clock.getNow();
  const measurement = await healthStore.readBodyMeasurement(type, { start: 0, end: now });
  const { min, max } = getProfileLimits('metric', new Date(now).getUTCFullYear())[type];
  return measurement && measurement.value >= min && measurement.value <= max ? measurement : null;
}

/** Each measurement is copied once, so a later edit of the profile stays until a newer one exists. */
export async function importBodyMeasurement(
  { platform, store, profile }: Pick<UserContext, 'platform' | 'store' | 'profile'>,
  type: BodyType,
): Promise<void> {
  const bodyImports = store.getValue(bodyImportsValue);
  const measurement = await readValidMeasurement(platform, type);
  let importedTs = (await bodyImports.read())?.[type] ?? null;
  if (measurement && measurement.ts > (importedTs ?? -Infinity)) {
    await profile.update({ [PROFILE_FIELDS[type]]: roundToDecimals(measurement.value, 1) });
    importedTs = measurement.ts;
  }
  await bodyImports.update((stored) => ({ ...stored, [type]: importedTs }));
}
