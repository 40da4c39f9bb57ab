import { range } from 'd3-array';

import { BEDTIME, createNightRecording } from '../../../../test/support/breathing';
import { createSleepRecord, createSleeps } from '../../../../test/support/sleep';
import { addDays } from '../../time/localDate';
import { calculateEventsPerHour, getBreathingBand, getPositionInBand } from '../breathingBand';
import { listNightResults } from '../nightResult';
import { applyNightResults, createStudy, hasLowCoverage } from '../studyProgress';

function listNights({
  stages = [['light', 360]],
  recordings = [createNightRecording()],
  syncedAtMin = 600,
  isAppInUse = false,
}) {
  const sleeps = stages ? createSleeps([createSleepRecord('2027-01-08T23:00+01:00', stages)]) : [];
  const syncedAt = BEDTIME + syncedAtMin * 60_000;
  return listNightResults({ sleeps, recordings, syncedAt, isAppInUse }).map(({ night }) => night);
}

function createResult(
  dayIndex,
  { eventCount = 0, usableMin = 360, outcome = 'counted', hasRecording = true } = {},
) {
  return {
    night: { date: addDays('2027-01-09', dayIndex), outcome, sleepMin: 360, usableMin, eventCount },
    eventTimes: range(eventCount).map((index) => dayIndex * 1000 + index),
    hasRecording,
  };
}

const newStudy = createStudy(BEDTIME, 'Europe/Madrid');

describe('bands', () => {
  it.each([
    [4.9, 'normal'],
    [5, 'mild'],
    [14.9, 'mild'],
    [15, 'elevated'],
  ])('classifies %d events per hour as %s', (eventsPerHour, expected) => {
    expect(getBreathingBand(eventsPerHour)).toBe(expected);
  });

  it('rounds 4.95 events per hour to 5', () => {
    expect(calculateEventsPerHour(99, 1200)).toBe(5);
  });

  it.each([
    [2.5, 0.5],
    [5, 0],
    [90, 1],
  ])('positions %d events per hour at %d of its band', (eventsPerHour, expected) => {
    expect(getPositionInBand(eventsPerHour)).toBe(expected);
  });
});

describe('listNightResults', () => {
  it.each([
    ['counted', 240, { usableMin: 60 }],
    ['shortSleep', 239, {}],
    ['poorSignal', 360, { usableMin: 59 }],
    ['notRecorded', 360, { recordedMin: 59 }],
    ['lowBattery', 360, { recordedMin: 59, hasReachedBatteryLimit: true }],
  ])('reports %s for %d minutes of sleep and the recording %j', (outcome, sleepMin, recording) => {
    const nights = listNights({
      stages: [['light', sleepMin]],
      recordings: [createNightRecording(recording)],
    });

    expect(nights).toMatchObject([{ outcome }]);
  });

  it('reports notRecorded for a sleep without a recording', () => {
    expect(listNights({ recordings: [] })).toMatchObject([{ outcome: 'notRecorded' }]);
  });

  it('reports shortSleep for a recording without a sleep', () => {
    expect(listNights({ stages: null })).toMatchObject([{ outcome: 'shortSleep', sleepMin: 0 }]);
  });

  it('ignores a nap without a recording', () => {
    expect(listNights({ stages: [['light', 40]], recordings: [] })).toEqual([]);
  });

  it('excludes the time and the events while awake', () => {
    const stages = [
      ['light', 6],
      ['awake', 30],
      ['light', 324],
    ];

    const nights = listNights({ stages, recordings: [createNightRecording({ eventCount: 10 })] });

    expect(nights).toMatchObject([{ usableMin: 330, eventCount: 6 }]);
  });

  it.each([
    { syncedAtMin: 360, isAppInUse: true, expectedCount: 0 },
    { syncedAtMin: 365, isAppInUse: true, expectedCount: 1 },
    { syncedAtMin: 365, isAppInUse: false, expectedCount: 0 },
    { syncedAtMin: 420, isAppInUse: false, expectedCount: 1 },
  ])('waits until a sleep of 360 minutes has ended: %j', ({ expectedCount, ...options }) => {
    expect(listNights(options)).toHaveLength(expectedCount);
  });
});

describe('applyNightResults', () => {
  it('has no band after two counted nights and one that did not count', () => {
    const results = [createResult(0), createResult(1), createResult(2, { outcome: 'poorSignal' })];

    expect(applyNightResults(newStudy, results)).toMatchObject({
      state: 'active',
      nightsDone: 2,
      eventsPerHour: null,
      band: null,
    });
  });

  it('divides all events by all usable hours of three nonconsecutive nights', () => {
    const results = [
      createResult(0, { eventCount: 65, usableMin: 60 }),
      createResult(3),
      createResult(9),
    ];

    expect(applyNightResults(newStudy, results)).toMatchObject({
      state: 'complete',
      eventsPerHour: 5,
      band: 'mild',
    });
  });

  it('replaces the events of a revised night', () => {
    const study = applyNightResults(newStudy, [
      createResult(0, { eventCount: 3 }),
      createResult(1, { eventCount: 2 }),
    ]);

    const { events } = applyNightResults(study, [createResult(0, { eventCount: 1 })]);

    expect(events.map(({ ts }) => ts)).toEqual([0, 1000, 1001]);
  });

  it('keeps a counted night whose recording is not on this phone', () => {
    const study = applyNightResults(newStudy, [createResult(0)]);

    const result = createResult(0, { outcome: 'notRecorded', hasRecording: false });

    expect(applyNightResults(study, [result]).nightsDone).toBe(1);
  });

  it('revises shortSleep when a full sleep follows a stopped recording', () => {
    const study = applyNightResults(newStudy, [createResult(0, { outcome: 'shortSleep' })]);

    const result = createResult(0, { outcome: 'notRecorded', hasRecording: false });

    expect(applyNightResults(study, [result]).nights).toMatchObject([{ outcome: 'notRecorded' }]);
  });

  it('uses the first three of four counted nights', () => {
    const { nights } = applyNightResults(
      newStudy,
      range(4).map((dayIndex) => createResult(dayIndex)),
    );

    expect(nights.map(({ date }) => date)).toEqual(['2027-01-09', '2027-01-10', '2027-01-11']);
  });

  it('keeps five nights that did not count', () => {
    const results = range(30).map((dayIndex) => createResult(dayIndex, { outcome: 'notRecorded' }));

    expect(applyNightResults(newStudy, results).nights).toHaveLength(5);
  });

  it('adds no night to a cancelled study', () => {
    expect(
      applyNightResults({ ...newStudy, state: 'cancelled' }, [createResult(0)]).nights,
    ).toEqual([]);
  });
});

it('orders a new study after the previous one when the clock was set back', () => {
  expect(createStudy(BEDTIME, 'UTC', '2027-02-01T00:00:00.000Z').id).toBe(
    '2027-02-01T00:00:00.001Z',
  );
});

it.each([
  [120, true],
  [180, false],
])('with %s of 360 minutes analysed each night, hasLowCoverage is %s', (usableMin, expected) => {
  const results = range(3).map((dayIndex) => createResult(dayIndex, { usableMin }));

  expect(hasLowCoverage(applyNightResults(newStudy, results))).toBe(expected);
});
