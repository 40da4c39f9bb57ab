import { getLastFullWeek, getWeek } from '../week';

it.each([
  [0, { from: '2027-01-03', to: '2027-01-09' }],
  [1, { from: '2026-12-28', to: '2027-01-03' }],
  [6, { from: '2027-01-02', to: '2027-01-08' }],
])('finds the week of a Sunday with firstWeekday=%i', (firstWeekday, expected) => {
  expect(getWeek('2027-01-03', firstWeekday)).toEqual(expected);
});

it('does not count a week as full on its last day', () => {
  expect(getLastFullWeek('2027-01-09', 0)).toEqual({ from: '2026-12-27', to: '2027-01-02' });
});
