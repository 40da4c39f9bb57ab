import { restrictLineBreaks } from '../lineBreaks';

it.each([
  ['a value and its unit', 'above 120 bpm at rest', 'above 120\u00a0bpm at rest'],
  ['hours and minutes', 'slept 7h 54m today', 'slept 7h\u00a054m today'],
  ['a Spanish duration', '7 h 54 min más', '7\u00a0h\u00a054\u00a0min más'],
  ['a partly joined duration', '1\u00a0h 19\u00a0min', '1\u00a0h\u00a019\u00a0min'],
  ['a Spanish 12-hour time', 'las 7:11 a. m.', 'las 7:11\u00a0a.\u00a0m.'],
  ['a Chinese duration', '睡了7小时5分。', '睡了7\u2060小\u2060时\u20605\u2060分。'],
  ['a separator and the preceding word', 'Today · 21:00', 'Today\u00a0· 21:00'],
])('joins %s', (_description, text, expected) => {
  expect(restrictLineBreaks(text)).toBe(expected);
});

it('keeps the space before a word that starts like a unit', () => {
  expect(restrictLineBreaks('1 más y 2 semanas')).toBe('1 más y 2 semanas');
});
