import { formatStopwatch } from '../stopwatch';

it.each([
  [0, '0:00'],
  [359.6, '6:00'],
  [1458, '24:18'],
  [3605, '1:00:05'],
])('formats %s s as %s', (durationSec, expected) => {
  expect(formatStopwatch(durationSec)).toBe(expected);
});
