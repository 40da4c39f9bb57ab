/** @file Converts between the stored profile and the text of its form, in either unit system. */

import isEqual from 'fast-deep-equal';
import { z } from 'zod';

import { normalizeToken, parseTypedNumber } from '../input/typedInput';
import { MINUTES_PER_HOUR } from '../time/units';
import {
  CM_PER_HEIGHT_UNIT,
  CM_PER_METER,
  INCHES_PER_FOOT,
  KG_PER_WEIGHT_UNIT,
  METERS_PER_DISTANCE_UNIT,
} from '../units/conversion';
import { DEFAULT_PROFILE, type Profile, type UnitSystem } from './profile';
import { getProfileLimits, PROFILE_NUMBER_FIELDS, type ProfileNumberField } from './profileLimits';

/** A metric height below this was typed in metres. */
const MAX_HEIGHT_M = 3;
const SLEEP_FRACTION_DIGITS = 2;

type Quantities = Record<'heightCm' | 'weightKg' | 'distanceM' | 'sleepMin', number | null>;

/** In imperial units, `height` holds the inches that are added to `heightFeet`. */
export type ProfileFormValues = Record<ProfileNumberField | 'heightFeet', string> & {
  sex: Profile['sex'];
  unitSystem: UnitSystem;
  /** The unrounded values behind the text. Each applies until its field is edited. */
  quantities: Quantities;
};

export type ProfileFields = Omit<Profile, 'id'> & { unitSystem: UnitSystem };

function convertToUnit(value: number | null, unitSize: number, fractionDigits = 1): number | null {
  return value === null ? null : Number((value / unitSize).toFixed(fractionDigits));
}

function isFieldEmpty(values: ProfileFormValues, field: ProfileNumberField): boolean {
  return normalizeToken(values[field] + (field === 'height' ? values.heightFeet : '')) === '';
}

function parseHeight({ height, heightFeet, unitSystem }: ProfileFormValues): number | null {
  const feet = parseTypedNumber(normalizeToken(heightFeet) || '0');
  const value = parseTypedNumber(normalizeToken(height) || '0');
  if (feet === null || value === null) return null;
  if (unitSystem === 'metric') return value < MAX_HEIGHT_M ? value * CM_PER_METER : value;
  // "5.10" feet could mean 5 ft 10 in or 5.1 ft, so a fraction is invalid.
  return Number.isInteger(feet) ? Number((feet * INCHES_PER_FOOT + value).toFixed(2)) : null;
}

/** Returns the number in the displayed unit, or null when the field is empty or not a number. */
function parseField(values: ProfileFormValues, field: ProfileNumberField): number | null {
  if (isFieldEmpty(values, field)) return null;
  return field === 'height' ? parseHeight(values) : parseTypedNumber(values[field]);
}

function parseQuantities(values: ProfileFormValues): Quantities {
  const { unitSystem, quantities } = values;

  function parseQuantity(
    field: ProfileNumberField,
    previousValue: number | null,
    unitSize: number,
    fractionDigits?: number,
  ): number | null {
    const typedValue = parseField(values, field);
    if (typedValue === convertToUnit(previousValue, unitSize, fractionDigits)) return previousValue;
    return typedValue === null ? null : Number((typedValue * unitSize).toFixed(3));
  }

  return {
    heightCm: parseQuantity('height', quantities.heightCm, CM_PER_HEIGHT_UNIT[unitSystem]),
    weightKg: parseQuantity('weight', quantities.weightKg, KG_PER_WEIGHT_UNIT[unitSystem]),
    distanceM: parseQuantity(
      'distance',
      quantities.distanceM,
      METERS_PER_DISTANCE_UNIT[unitSystem],
    ),
    sleepMin: parseQuantity('sleep', quantities.sleepMin, MINUTES_PER_HOUR, SLEEP_FRACTION_DIGITS),
  };
}

function formatQuantities(
  { heightCm, weightKg, distanceM, sleepMin }: Quantities,
  unitSystem: UnitSystem,
  decimalSeparator: string,
): Pick<ProfileFormValues, 'height' | 'heightFeet' | 'weight' | 'distance' | 'sleep'> {
  const formatValue = (value: number | null, unitSize = 1, fractionDigits?: number): string =>
    String(convertToUnit(value, unitSize, fractionDigits) ?? '').replace('.', decimalSeparator);
  const height = convertToUnit(heightCm, CM_PER_HEIGHT_UNIT[unitSystem]);
  const hasFeet = unitSystem === 'imperial' && height !== null;

  return {
    heightFeet: formatValue(hasFeet ? Math.floor(height / INCHES_PER_FOOT) : null),
    height: formatValue(hasFeet ? height % INCHES_PER_FOOT : height),
    weight: formatValue(weightKg, KG_PER_WEIGHT_UNIT[unitSystem]),
    distance: formatValue(distanceM, METERS_PER_DISTANCE_UNIT[unitSystem]),
    sleep: formatValue(sleepMin, MINUTES_PER_HOUR, SLEEP_FRACTION_DIGITS),
  };
}

export function formatProfileForm(
  { birthYear, sex, heightCm, weightKg, unitSystem, goals }: ProfileFields,
  decimalSeparator: string,
): ProfileFormValues {
  const quantities = { heightCm, weightKg, distanceM: goals.distanceM, sleepMin: goals.sleepMin };
  return {
    ...formatQuantities(quantities, unitSystem, decimalSeparator),
    birthYear: String(birthYear ?? ''),
    steps: String(goals.steps),
    activeKcal: String(goals.activeKcal),
    sex,
    unitSystem,
    quantities,
  };
}

/** Converts the typed numbers to `unitSystem`. Text that is not a number is kept. */
export function convertProfileForm(
  values: ProfileFormValues,
  unitSystem: UnitSystem,
  decimalSeparator: string,
): ProfileFormValues {
  const quantities = parseQuantities(values);
  const converted = formatQuantities(quantities, unitSystem, decimalSeparator);
  return {
    ...values,
    heightFeet: converted.heightFeet,
    height: converted.height || `${values.heightFeet} ${values.height}`.trim(),
    weight: converted.weight || values.weight,
    distance: converted.distance || values.distance,
    unitSystem,
    quantities,
  };
}

/** An empty body field becomes null, and an empty goal becomes its default. */
function parseProfileForm(values: ProfileFormValues): ProfileFields {
  const { heightCm, weightKg, distanceM, sleepMin } = parseQuantities(values);
  const defaultGoals = DEFAULT_PROFILE.goals;
  return {
    birthYear: parseField(values, 'birthYear'),
    sex: values.sex,
    heightCm,
    weightKg,
    unitSystem: values.unitSystem,
    goals: {
      steps: parseField(values, 'steps') ?? defaultGoals.steps,
      distanceM: distanceM ?? defaultGoals.distanceM,
      activeKcal: parseField(values, 'activeKcal') ?? defaultGoals.activeKcal,
      sleepMin: Math.round(sleepMin ?? defaultGoals.sleepMin),
    },
  };
}

function listInvalidFields(values: ProfileFormValues, currentYear: number): string[] {
  const limits = getProfileLimits(values.unitSystem, currentYear);

  function isWithinLimits(field: ProfileNumberField, value: number | null): boolean {
    const { min, max, isInteger } = limits[field];
    return (isInteger ? z.int() : z.number()).min(min).max(max).safeParse(value).success;
  }

  const hasInvalidFeet =
    values.unitSystem === 'imperial' &&
    !isWithinLimits('height', parseHeight({ ...values, height: '' }));
  return PROFILE_NUMBER_FIELDS.filter(
    (field) => !isFieldEmpty(values, field) && !isWithinLimits(field, parseField(values, field)),
  ).map((field) => (field === 'height' && hasInvalidFeet ? 'heightFeet' : field));
}

export function createProfileFormSchema(
  currentYear: number,
): z.ZodType<ProfileFields, ProfileFormValues> {
  return z
    .custom<ProfileFormValues>()
    .superRefine((values, context) => {
      for (const field of listInvalidFields(values, currentYear)) {
        context.addIssue({ code: 'custom', path: [field] });
      }
    })
    .transform(parseProfileForm);
}

/** Saving only these fields preserves a value that was imported while the form was open. */
export function selectChangedFields(
  previous: ProfileFields,
  next: ProfileFields,
): Partial<ProfileFields> {
  const fields = Object.keys(next) as (keyof ProfileFields)[];
  const changedFields = fields.filter((field) => !isEqual(previous[field], next[field]));
  return Object.fromEntries(changedFields.map((field) => [field, next[field]]));
}
