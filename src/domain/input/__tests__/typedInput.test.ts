import { createTypedNumberSchema, normalizeText, parseTypedNumber } from '../typedInput';

it.each([
  ['72.5', 72.5],
  ['72,5', 72.5],
  ['７２。５', 72.5],
  [' 8 000 ', 8000],
  ['8,000', 8000],
  ['10.000', 10000],
  ['0,125', 0.125],
  ['\u202A72\u202C', 72],
])('parses "%s" as %d', (text, expected) => {
  expect(parseTypedNumber(text)).toBe(expected);
});

it.each(['', 'abc', '1e3', '-5', '1,2,3', '0x10'])('rejects "%s"', (text) => {
  expect(parseTypedNumber(text)).toBeNull();
});

it('rejects a fraction in an integer field', () => {
  const schema = createTypedNumberSchema({ min: 0, max: 10, isInteger: true });

  expect(schema.safeParse('1,5').success).toBe(false);
});

it('normalizes full-width letters and spaces', () => {
  expect(normalizeText(' Ｖitamin　 D ')).toBe('Vitamin D');
});

it('removes the invisible characters of pasted text', () => {
  expect(normalizeText('\u200EVita\u00ADmin \u200B D')).toBe('Vitamin D');
});

it('keeps the joiner of an emoji', () => {
  expect(normalizeText('🧑\u200D💻')).toBe('🧑\u200D💻');
});
