import { startHistory } from '../../../../test/support/history';
import {
  createSampleSeries,
  createSleepRecord,
  SEVEN_HOUR_STAGES,
} from '../../../../test/support/sleep';

const START = '2027-01-07T23:00+01:00';
const ID = '2027-01-07T22:00';
const NIGHT = createSleepRecord(START);
const LONGER_NIGHT = createSleepRecord(START, [...SEVEN_HOUR_STAGES, ['light', 60]]);
const MIDNIGHT = Date.parse('2027-01-08T00:00+01:00');

async function startWithNight() {
  const setup = await startHistory();
  await setup.importSleeps(NIGHT);
  await setup.importSamples([
    ...createSampleSeries('hrv', START, 60, [20, 50, 50]),
    ...createSampleSeries('steps', '2027-01-08T08:00+01:00', 60, [700]),
  ]);
  return setup;
}

it('recomputes the score and vitals for a later start', async () => {
  const { history, listSleeps } = await startWithNight();

  await history.correctSleep(ID, { start: MIDNIGHT, end: NIGHT.end });

  expect(await listSleeps()).toMatchObject([
    { start: MIDNIGHT, score: 80, avgHrv: 50, isCorrected: true },
  ]);
});

it('recomputes the summary for a later start', async () => {
  const { history, summaries } = await startWithNight();

  await history.correctSleep(ID, { start: MIDNIGHT, end: NIGHT.end });

  expect(await summaries.get('2027-01-08')).toMatchObject({
    sleepScore: 80,
    asleepMin: 350,
    hrvAvg: 50,
    steps: 700,
  });
});

it('does not count added time as asleep', async () => {
  const { history, listSleeps } = await startWithNight();

  await history.correctSleep(ID, LONGER_NIGHT);

  expect(await listSleeps()).toMatchObject([{ end: LONGER_NIGHT.end, stages: NIGHT.stages }]);
});

it('turns a night that is shortened to under 3 hours into a nap', async () => {
  const { history, listSleeps } = await startWithNight();

  await history.correctSleep(ID, { start: NIGHT.start, end: Date.parse('2027-01-07T23:45+01:00') });

  expect(await listSleeps()).toMatchObject([{ date: '2027-01-07', score: null }]);
});

it('keeps a corrected end when the night is read again with a later end', async () => {
  const { history, importSleeps, listSleeps } = await startWithNight();
  const end = Date.parse('2027-01-08T05:00+01:00');
  await history.correctSleep(ID, { start: NIGHT.start, end });

  await importSleeps(LONGER_NIGHT);

  expect(await listSleeps()).toMatchObject([{ end }]);
});

it('follows the recording at the bound that was not corrected', async () => {
  const { history, importSleeps, listSleeps } = await startWithNight();
  await history.correctSleep(ID, { start: MIDNIGHT, end: NIGHT.end });

  await importSleeps(LONGER_NIGHT);

  expect(await listSleeps()).toMatchObject([{ start: MIDNIGHT, end: LONGER_NIGHT.end }]);
});

it('clears the sleep values of the summary on deletion', async () => {
  const { history, summaries } = await startWithNight();

  await history.deleteSleep(ID);

  expect(await summaries.get('2027-01-08')).toMatchObject({
    sleepScore: null,
    hrvAvg: null,
    steps: 700,
  });
});

it('keeps a sleep deleted when it is read again with a later end', async () => {
  const { history, importSleeps, listSleeps } = await startWithNight();
  await history.deleteSleep(ID);

  await importSleeps(LONGER_NIGHT);

  expect(await listSleeps()).toEqual([]);
});

it('keeps a night that starts within 60 minutes of a deleted sleep', async () => {
  const { history, importSleeps, listSleeps } = await startHistory();
  await importSleeps(createSleepRecord('2027-01-07T21:30+01:00', [['light', 60]]));
  await history.deleteSleep('2027-01-07T20:30');

  await importSleeps(NIGHT);

  expect(await listSleeps()).toMatchObject([NIGHT]);
});

it('restores the summary when a deletion is undone', async () => {
  const { history, summaries } = await startWithNight();
  await history.deleteSleep(ID);

  await history.restoreSleep(ID);

  expect(await summaries.get('2027-01-08')).toMatchObject({ sleepScore: 86, hrvAvg: 40 });
});

it('accepts another correction after an undo', async () => {
  const { history, listSleeps } = await startWithNight();
  await history.deleteSleep(ID);
  await history.restoreSleep(ID);

  await history.correctSleep(ID, { start: MIDNIGHT, end: NIGHT.end });

  expect(await listSleeps()).toMatchObject([{ start: MIDNIGHT }]);
});

it('clears the vitals when the corrected range has no sample', async () => {
  const { history, summaries, listSleeps } = await startWithNight();

  await history.correctSleep(ID, { start: Date.parse('2027-01-08T02:00+01:00'), end: NIGHT.end });

  expect(await listSleeps()).toMatchObject([{ avgHrv: null }]);
  expect(await summaries.get('2027-01-08')).toMatchObject({ hrvAvg: null });
});
