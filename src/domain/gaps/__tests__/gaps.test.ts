import { findGaps } from '../gaps';

const MINUTE = 60_000;
const NO_EVIDENCE = {
  batteryReadings: [],
  lostPeriods: [],
  historyStartAt: null,
  lastSyncAt: null,
};

/** The range covers minutes 0 to 120, and samples more than 15 minutes apart form a gap. */
function findGapsInMinutes(sampleMinutes, evidence = {}) {
  return findGaps(
    sampleMinutes.map((minute) => minute * MINUTE),
    { start: 0, end: 120 * MINUTE },
    15 * MINUTE,
    { ...NO_EVIDENCE, ...evidence },
  ).map(({ start, end, cause }) => [start / MINUTE, end / MINUTE, cause]);
}

function createReading(minute, percent, isCharging = false) {
  return { ts: minute * MINUTE, percent, isCharging };
}

it('finds no gap between samples that are exactly the maximum interval apart', () => {
  expect(findGapsInMinutes([15, 30, 45, 60, 75, 90, 105])).toEqual([]);
});

it('reports a range without samples as one gap', () => {
  expect(findGapsInMinutes([])).toEqual([[0, 120, 'no-readings']]);
});

it('finds the gaps before and after a single sample', () => {
  expect(findGapsInMinutes([60])).toEqual([
    [0, 60, 'no-readings'],
    [60, 120, 'no-readings'],
  ]);
});

it('attributes only the gap that contains a charging reading to charging', () => {
  expect(findGapsInMinutes([60], { batteryReadings: [createReading(70, 20, true)] })).toEqual([
    [0, 60, 'no-readings'],
    [60, 120, 'charging'],
  ]);
});

it('attributes a gap to charging when the battery level rose across it', () => {
  const batteryReadings = [createReading(0, 20), createReading(118, 95)];

  expect(findGapsInMinutes([5, 115], { batteryReadings })).toEqual([[5, 115, 'charging']]);
});

it('does not take battery jitter for charging', () => {
  const batteryReadings = [createReading(0, 60), createReading(118, 63)];

  expect(findGapsInMinutes([5, 115], { batteryReadings })).toEqual([[5, 115, 'no-readings']]);
});

it('does not attribute a gap to a rise between readings that are hours away', () => {
  const batteryReadings = [createReading(-300, 20), createReading(400, 95)];

  expect(findGapsInMinutes([5, 115], { batteryReadings })).toEqual([[5, 115, 'no-readings']]);
});

it('gives a gap the cause of the lost period that it overlaps', () => {
  const lostPeriods = [{ start: -600 * MINUTE, end: 100 * MINUTE, cause: 'expired' }];

  expect(findGapsInMinutes([110], { lostPeriods })).toEqual([[0, 110, 'expired']]);
});

it('reports the gap in which the history starts as not stored', () => {
  expect(findGapsInMinutes([110], { historyStartAt: 108 * MINUTE })).toEqual([
    [0, 110, 'not-stored'],
  ]);
});

it('reports the time after the last sync as not synced yet', () => {
  expect(findGapsInMinutes([5], { lastSyncAt: 8 * MINUTE })).toEqual([[5, 120, 'not-synced']]);
});

it('reports a synced period without samples as no readings', () => {
  expect(findGapsInMinutes([5], { lastSyncAt: 118 * MINUTE })).toEqual([[5, 120, 'no-readings']]);
});
