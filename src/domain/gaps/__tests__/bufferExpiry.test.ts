import { getBufferExpiryWarning } from '../bufferExpiry';

it.each([
  ['2027-01-04', null],
  ['2027-01-05', { remainingDayCount: 3 }],
  ['2027-01-07', { remainingDayCount: 1 }],
  ['2027-01-08', { remainingDayCount: 0 }],
  ['2027-02-01', { remainingDayCount: 0 }],
])('after a sync on 2027-01-01, the warning on %s is %j', (today, expectedWarning) => {
  expect(getBufferExpiryWarning('2027-01-01', today)).toEqual(expectedWarning);
});
