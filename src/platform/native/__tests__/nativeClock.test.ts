import { getCalendars } from 'expo-localization';

import { nativeClock } from '../nativeClock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

beforeEach(() => jest.useFakeTimers({ now: 1_800_000_000_000 }));
afterEach(() => jest.useRealTimers());

it('returns the system time', () => {
  expect(nativeClock.getNow()).toBe(1_800_000_000_000);
});

it('follows a change of the time zone', () => {
  getCalendars.mockReturnValue([{ timeZone: 'Europe/Madrid' }]);
  nativeClock.getTimeZone();

  getCalendars.mockReturnValue([{ timeZone: 'Asia/Tokyo' }]);

  expect(nativeClock.getTimeZone()).toBe('Asia/Tokyo');
});

it('returns UTC when the system reports no time zone', () => {
  getCalendars.mockReturnValue([{ timeZone: null }]);

  expect(nativeClock.getTimeZone()).toBe('UTC');
});

it.each([
  [999, 0],
  [1000, 1],
])('after %i ms has called a 1000 ms timer %i times', (elapsedMs, expectedCallCount) => {
  const callback = jest.fn();
  nativeClock.setTimer(callback, 1000);

  jest.advanceTimersByTime(elapsedMs);

  expect(callback).toHaveBeenCalledTimes(expectedCallCount);
});

it('does not call a cancelled timer', () => {
  const callback = jest.fn();
  const cancelTimer = nativeClock.setTimer(callback, 1000);

  cancelTimer();
  jest.runAllTimers();

  expect(callback).not.toHaveBeenCalled();
});

it('runs an idle task from requestIdleCallback', () => {
  globalThis.requestIdleCallback = (callback) => callback({ didTimeout: false });
  const task = jest.fn();

  nativeClock.scheduleIdleTask(task);

  expect(task.mock.calls).toEqual([[]]);
});
