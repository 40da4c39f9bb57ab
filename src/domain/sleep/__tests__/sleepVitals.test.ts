import { createSampleSeries, createSleepRecord } from '../../../../test/support/sleep';
import { calculateSummaryVitals } from '../sleepVitals';

const START = '2027-01-07T23:00+01:00';

function calculateRestingHr(hr) {
  const samples = { hr, hrv: [], spo2: [], resp: [], temp: [] };
  return calculateSummaryVitals(samples, createSleepRecord(START)).restingHr;
}

it('takes restingHr from the lowest 30-minute mean', () => {
  const values = [70, 70, 52, 52, 46, 52, 52, 52, 70, 70];

  expect(calculateRestingHr(createSampleSeries('hr', START, 5, values))).toBe(51);
});

it('ignores an isolated low sample', () => {
  const samples = [
    ...createSampleSeries('hr', START, 5, Array(12).fill(55)),
    ...createSampleSeries('hr', '2027-01-08T03:00+01:00', 5, [40]),
  ];

  expect(calculateRestingHr(samples)).toBe(55);
});

it('supports a log interval of 30 minutes', () => {
  expect(calculateRestingHr(createSampleSeries('hr', START, 30, [60, 54, 58]))).toBe(54);
});

it('has no restingHr with two samples', () => {
  expect(calculateRestingHr(createSampleSeries('hr', START, 5, [60, 54]))).toBeNull();
});
