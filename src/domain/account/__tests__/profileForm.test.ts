import fc from 'fast-check';

import { DEFAULT_PROFILE } from '../profile';
import {
  convertProfileForm,
  createProfileFormSchema,
  formatProfileForm,
  selectChangedFields,
} from '../profileForm';

const schema = createProfileFormSchema(2027);
const METRIC_PROFILE = { ...DEFAULT_PROFILE, unitSystem: 'metric' };
const METRIC_FORM = formatProfileForm(METRIC_PROFILE, '.');
const IMPERIAL_FORM = formatProfileForm({ ...DEFAULT_PROFILE, unitSystem: 'imperial' }, '.');

it('changes no field when the form is saved without edits', () => {
  const bodyArbitrary = fc.record({
    heightCm: fc.double({ min: 100, max: 240, noNaN: true }),
    weightKg: fc.double({ min: 30, max: 250, noNaN: true }),
    unitSystem: fc.constantFrom('metric', 'imperial'),
  });

  fc.assert(
    fc.property(bodyArbitrary, fc.constantFrom('.', ','), (body, decimalSeparator) => {
      const profile = { ...DEFAULT_PROFILE, ...body };
      const saved = schema.parse(formatProfileForm(profile, decimalSeparator));
      expect(selectChangedFields(profile, saved)).toEqual({});
    }),
  );
});

it('stores feet, inches and pounds in metric units', () => {
  const values = { ...IMPERIAL_FORM, heightFeet: '5', height: '10', weight: '150' };

  expect(schema.parse(values)).toMatchObject({ heightCm: 177.8, weightKg: 68.039 });
});

it('accepts feet without inches', () => {
  expect(schema.parse({ ...IMPERIAL_FORM, heightFeet: '6' }).heightCm).toBe(182.88);
});

it('carries inches that round to 12 into the feet', () => {
  const profile = { ...DEFAULT_PROFILE, heightCm: 182.85, unitSystem: 'imperial' };

  expect(formatProfileForm(profile, '.')).toMatchObject({ heightFeet: '6', height: '0' });
});

it.each([
  [{ weight: ' 72,5 ' }, { weightKg: 72.5 }],
  [{ height: '１７５' }, { heightCm: 175 }],
  [{ height: '1,68' }, { heightCm: 168 }],
  [{ steps: '10.000' }, { goals: { steps: 10_000 } }],
  [{ sleep: '7.5' }, { goals: { sleepMin: 450 } }],
])('parses %j', (typedValues, expectedFields) => {
  expect(schema.parse({ ...METRIC_FORM, ...typedValues })).toMatchObject(expectedFields);
});

it.each([
  ['birthYear', '2028'],
  ['birthYear', '1990.5'],
  ['height', '500'],
  ['weight', '-70'],
  ['weight', '9'.repeat(400)],
  ['steps', '0'],
  ['sleep', 'eight'],
])('reports an invalid %s on its field (case %#)', (field, text) => {
  const { error } = schema.safeParse({ ...METRIC_FORM, [field]: text });

  expect(error.issues.map(({ path }) => path)).toEqual([[field]]);
});

it.each([
  ['5.10', '', 'heightFeet'],
  ['50', '7', 'heightFeet'],
  ['5', '70', 'height'],
])('reports %s ft %s in on the field %s', (heightFeet, height, expectedField) => {
  const { error } = schema.safeParse({ ...IMPERIAL_FORM, heightFeet, height });

  expect(error.issues.map(({ path }) => path)).toEqual([[expectedField]]);
});

it('stores null for a cleared weight', () => {
  const values = formatProfileForm({ ...METRIC_PROFILE, weightKg: 70 }, '.');

  expect(schema.parse({ ...values, weight: ' ' }).weightKg).toBeNull();
});

it('restores the default of a cleared goal', () => {
  expect(schema.parse({ ...METRIC_FORM, steps: '' }).goals.steps).toBe(8000);
});

it('converts unsaved numbers when the unit system changes', () => {
  const values = { ...METRIC_FORM, height: '180', weight: '70' };

  expect(convertProfileForm(values, 'imperial', ',')).toMatchObject({
    heightFeet: '5',
    height: '10,9',
    weight: '154,3',
    distance: '3,7',
  });
});

it('restores the typed number when the unit system changes back', () => {
  const metricValues = convertProfileForm({ ...IMPERIAL_FORM, weight: '150' }, 'metric', '.');

  expect(convertProfileForm(metricValues, 'imperial', '.').weight).toBe('150');
});

it('keeps text that is not a number when the unit system changes', () => {
  expect(convertProfileForm({ ...METRIC_FORM, weight: '7..' }, 'imperial', '.').weight).toBe('7..');
});
