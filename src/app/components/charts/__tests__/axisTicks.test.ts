import { getDayTicks } from '../axisTicks';

it.each([
  { hourCount: 24, date: '2027-01-08', expectedElapsedHours: [6, 12, 18] },
  { hourCount: 23, date: '2027-03-28', expectedElapsedHours: [5, 11, 17] },
  { hourCount: 25, date: '2026-10-25', expectedElapsedHours: [7, 13, 19] },
])(
  'positions 06, 12 and 18 by elapsed time on a $hourCount hour day',
  ({ hourCount, date, expectedElapsedHours }) => {
    const ticks = getDayTicks(date, 'Europe/Madrid', { formatHour: String });

    expect(ticks.map(({ fraction }) => fraction * hourCount)).toEqual(
      expectedElapsedHours.map((hours) => expect.closeTo(hours)),
    );
  },
);
