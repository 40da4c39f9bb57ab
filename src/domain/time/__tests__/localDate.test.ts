import { addDays, getTrailingRange, getWeekday, listDates } from '../localDate';

it('adds days across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

it('lists a trailing range with both bounds', () => {
  expect(listDates(getTrailingRange('2027-01-01', 2))).toEqual(['2026-12-31', '2027-01-01']);
});

it('lists no dates for a reversed range', () => {
  expect(listDates({ from: '2027-01-09', to: '2027-01-01' })).toEqual([]);
});

it('numbers Sunday as 0', () => {
  expect(getWeekday('2027-01-10')).toBe(0);
});
