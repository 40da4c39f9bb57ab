import { startHistory } from '../../../../test/support/history';
import { createSampleSeries, createSleepRecord } from '../../../../test/support/sleep';
import { loadReadiness } from '../readiness';

/** Four nights from 00:00 to 07:00 at 55 bpm; the last is on 2027-01-08. */
async function loadAfterFourNights(time) {
  const { context, history } = await startHistory();
  const startTimes = ['05', '06', '07', '08'].map((day) => `2027-01-${day}T00:00+01:00`);
  await history.importRingHistory({
    sleepRecords: startTimes.map((startTime) => createSleepRecord(startTime)),
    samples: startTimes.flatMap((startTime) => [
      ...createSampleSeries('hr', startTime, 5, Array(84).fill(55)),
      ...createSampleSeries('stress', startTime, 30, [20, 30]),
    ]),
  });
  const { recoveryState, vitals } = await loadReadiness(
    context.store,
    Date.parse(time),
    'Europe/Madrid',
  );
  return {
    recoveryState,
    values: Object.fromEntries(vitals.map(({ metric, value }) => [metric, value])),
  };
}

it('scores last night', async () => {
  const { recoveryState } = await loadAfterFourNights('2027-01-08T09:30+01:00');

  expect(recoveryState).toMatchObject({ status: 'ready', recovery: { date: '2027-01-08' } });
});

it('reports a vital that was not measured as null', async () => {
  const { values } = await loadAfterFourNights('2027-01-08T09:30+01:00');

  expect(values).toEqual({ restingHr: 55, hrv: null, temperatureDeviation: null, stress: 25 });
});

it("keeps last night's vitals after midnight, but not the previous day's stress", async () => {
  const { values } = await loadAfterFourNights('2027-01-09T00:30+01:00');

  expect(values).toMatchObject({ restingHr: 55, stress: null });
});

it('has no score once the last sleep ended more than 24 hours ago', async () => {
  const { recoveryState } = await loadAfterFourNights('2027-01-09T07:01+01:00');

  expect(recoveryState).toEqual({ status: 'noSleep' });
});
