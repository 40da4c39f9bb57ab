/** @file Estimates that depend on the wearer's body: maximum heart rate, zones and energy. */

import { z } from 'zod';

import { profileSchema, type Profile } from '../account/profile';
import type { LocalDate } from '../time/localDate';
import { MINUTES_PER_HOUR } from '../time/units';

export const bodySchema = z.object({
  age: z.int(),
  sex: profileSchema.shape.sex,
  heightCm: z.number(),
  weightKg: z.number(),
});

export type Body = z.infer<typeof bodySchema>;

export type ZoneIndex = 0 | 1 | 2 | 3 | 4;

export const ZONE_INDEXES: readonly ZoneIndex[] = [0, 1, 2, 3, 4];

const DEFAULT_AGE = 35;
const DEFAULT_HEIGHT_CM = 170;
const DEFAULT_WEIGHT_KG = 70;
const ZONE_LOWER_BOUNDS_PCT = [50, 60, 70, 80, 90] as const;
const KJ_PER_KCAL = 4.184;

/** Fills the profile's absent values with defaults. */
export function getBody({ birthYear, sex, heightCm, weightKg }: Profile, date: LocalDate): Body {
  return {
    age: birthYear === null ? DEFAULT_AGE : Number(date.slice(0, 4)) - birthYear,
    sex,
    heightCm: heightCm ?? DEFAULT_HEIGHT_CM,
    weightKg: weightKg ?? DEFAULT_WEIGHT_KG,
  };
}

export function getMaxHr({ age }: Body): number {
  return 220 - age;
}

/** The lowest whole heart rate in the zone. */
export function getZoneMinBpm(zoneIndex: ZoneIndex, maxHr: number): number {
  return Math.ceil((ZONE_LOWER_BOUNDS_PCT[zoneIndex] * maxHr) / 100);
}

/** Null under 50% of `maxHr`. */
export function getZoneIndex(bpm: number, maxHr: number): ZoneIndex | null {
  return ZONE_INDEXES.findLast((zoneIndex) => bpm >= getZoneMinBpm(zoneIndex, maxHr)) ?? null;
}

/**
 * The regression of Keytel and colleagues (2005). It was fitted during exercise and turns negative
 * at low heart rates, so the result is at least the resting rate of 1 kcal per kg and hour.
 */
export function getKcalPerMinute(bpm: number, { age, sex, weightKg }: Body): number {
  const male = -55.0969 + 0.6309 * bpm + 0.1988 * weightKg + 0.2017 * age;
  const female = -20.4022 + 0.4472 * bpm - 0.1263 * weightKg + 0.074 * age;
  const kjPerMinute = { male, female, other: (male + female) / 2 }[sex ?? 'other'];
  return Math.max(kjPerMinute / KJ_PER_KCAL, weightKg / MINUTES_PER_HOUR);
}
