import { MS_PER_HOUR } from '../../time/units';
import { forecastBattery } from '../batteryForecast';
import { getTimeLeft, hasChargeForNight } from '../batteryOutlook';

const NOW = Date.parse('2027-01-08T09:30:00+01:00');

/** The last reading is at `NOW`. */
function createLog(percents, intervalHours = 1) {
  return percents.map((percent, index) => ({
    ts: NOW - (percents.length - 1 - index) * intervalHours * MS_PER_HOUR,
    percent,
    isCharging: false,
  }));
}

function listLevels(first, last, step = 1) {
  return Array.from({ length: (first - last) / step + 1 }, (_, index) =>
    Math.round(first - index * step),
  );
}

const getHoursLeft = (log) => (forecastBattery(log, NOW).emptyAt - NOW) / MS_PER_HOUR;

describe('at 40% and a drain of 1% an hour', () => {
  it.each([
    ['hourly readings', createLog(listLevels(64, 40))],
    ['two readings a day', createLog([88, 76, 64, 52, 40], 12)],
    ['readings that mostly repeat the level', createLog(listLevels(70, 40, 0.25), 0.25)],
    ['an upward spike', createLog([...listLevels(70, 56), 68, ...listLevels(54, 40)])],
    ['a downward spike', createLog([...listLevels(70, 56), 42, ...listLevels(54, 40)])],
    ['a lasting downward jump', createLog([...listLevels(85, 68), ...listLevels(55, 40)])],
    ['a lasting upward jump', createLog([...listLevels(60, 45), ...listLevels(55, 40)])],
    ['a jump between sparse readings', createLog([100, 88, 88, 64, 52, 40], 12)],
    ['a jump in the latest reading', createLog([...listLevels(70, 41), 53])],
    ['a charge between two readings', createLog([...listLevels(30, 10), ...listLevels(50, 40)])],
    [
      'a faster drain more than 72 hours ago',
      createLog([100, 52, 4, 100, 88, 100, 88, 76, 64, 52, 40], 12),
    ],
  ])('forecasts 40 hours from %s', (_case, log) => {
    expect(getHoursLeft(log)).toBeCloseTo(40, 0);
  });

  it('excludes the time on the charger', () => {
    const log = createLog([...listLevels(70, 50), 50, 50, 50, ...listLevels(50, 40)]).map(
      (reading, index) => ({
        ...reading,
        isCharging: index >= 21 && index <= 23,
      }),
    );

    expect(getHoursLeft(log)).toBe(40);
  });
});

it.each([
  ['learning', '23 hours of data', createLog(listLevels(63, 40)), 0],
  ['learning', 'no drain', createLog([80, 80, 80], 12), 0],
  ['unknown', 'no readings', [], 0],
  ['unknown', 'readings older than 72 hours', createLog(listLevels(100, 70)), 73],
  ['charging', 'a recent charging reading', [{ ts: NOW, percent: 50, isCharging: true }], 1],
  ['unknown', 'an old charging reading', [{ ts: NOW, percent: 50, isCharging: true }], 3],
])('has the status %s with %s', (status, _case, log, elapsedHours) => {
  expect(forecastBattery(log, NOW + elapsedHours * MS_PER_HOUR)).toEqual({ status });
});

it('starts a charge cycle at a charge and not at a jump', () => {
  const log = createLog([20, 90, 78, 66, 66, 42], 12);

  expect(forecastBattery(log, NOW).chargedAt).toBe(NOW - 48 * MS_PER_HOUR);
});

it.each([
  [-5, { unit: 'hours', count: 0 }],
  [48, { unit: 'hours', count: 48 }],
  [70, { unit: 'days', count: 3 }],
])('presents %d hours left as %j', (hours, expected) => {
  expect(getTimeLeft(NOW + hours * MS_PER_HOUR, NOW)).toEqual(expected);
});

it.each([
  ['2027-01-09T07:59:00+01:00', false],
  ['2027-01-09T08:00:00+01:00', true],
])('reports for a battery that is empty at %s that it lasts the night: %s', (time, expected) => {
  const forecast = { status: 'draining', emptyAt: Date.parse(time) };

  expect(hasChargeForNight(forecast, 22, { now: NOW, timeZone: 'Europe/Madrid' })).toBe(expected);
});
