import { getDayRange } from '../../time/timeZone';
import { canHaveUnsyncedSleep } from '../unsyncedSleep';

it.each([
  { lastSyncTime: '2027-01-08T00:30Z', nowTime: '2027-01-08T08:00Z', expected: true },
  { lastSyncTime: '2027-01-08T07:30Z', nowTime: '2027-01-08T08:00Z', expected: false },
  { lastSyncTime: '2027-01-07T23:50Z', nowTime: '2027-01-08T00:10Z', expected: false },
  { lastSyncTime: '2027-01-09T08:00Z', nowTime: '2027-01-12T08:00Z', expected: false },
])(
  'returns $expected for 2027-01-08 at $nowTime after a sync at $lastSyncTime',
  ({ lastSyncTime, nowTime, expected }) => {
    const day = getDayRange('2027-01-08', 'UTC');

    expect(canHaveUnsyncedSleep(day, Date.parse(lastSyncTime), Date.parse(nowTime))).toBe(expected);
  },
);
