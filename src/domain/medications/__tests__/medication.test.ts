import {
  createMedication,
  editMedication,
  medicationFormSchema,
  mergeMedicationEdits,
  suggestNextTime,
} from '../medication';

const FIELDS = { name: 'Iron', dose: '25 mg', times: ['08:00'], days: [1] };
const createEditTime = (effectiveFrom) => ({ effectiveFrom, utcOffsetMin: 0 });

describe('medicationFormSchema', () => {
  it.each([
    ['name', '  Vitamin\u3000 B₁₂\n', 'Vitamin B₁₂'],
    ['dose', '1½ tablets', '1½ tablets'],
    ['dose', ' ', ''],
    ['times', ['20:00', '08:00'], ['08:00', '20:00']],
  ])('parses the %s %j as %j', (field, input, expected) => {
    expect(medicationFormSchema.parse({ ...FIELDS, [field]: input })[field]).toEqual(expected);
  });

  it.each([
    ['a blank name', { name: '  ' }],
    ['an invisible name', { name: '\u200B\u200D' }],
    ['an oversized name', { name: 'x'.repeat(1_000_000) }],
    ['an oversized dose', { dose: 'x'.repeat(61) }],
    ['a repeated time', { times: ['08:00', '08:00'] }],
    ['no days', { days: [] }],
  ])('reports %s at its field', (_case, change) => {
    const { error } = medicationFormSchema.safeParse({ ...FIELDS, ...change });

    expect(error.issues.map(({ path }) => path)).toEqual([Object.keys(change)]);
  });
});

it('suggests twelve distinct times', () => {
  const times = [];
  while (times.length < 12) times.push(suggestNextTime(times));

  expect(new Set(times).size).toBe(12);
});

it('keeps schedules in order when the clock was set back', () => {
  const medication = createMedication('a', FIELDS, createEditTime(5000));

  expect(editMedication(medication, { dose: '50 mg' }, createEditTime(1000)).effectiveFrom).toBe(
    5001,
  );
});

it('keeps the schedules of both phones when edits are merged', () => {
  const original = createMedication('a', FIELDS, createEditTime(1000));
  const earlier = editMedication(original, { dose: '50 mg' }, createEditTime(2000));
  const later = editMedication(original, { dose: '75 mg' }, createEditTime(3000));

  expect(mergeMedicationEdits(earlier, later)).toMatchObject({
    dose: '75 mg',
    previousSchedules: [{ dose: '25 mg' }, { dose: '50 mg' }],
  });
});
