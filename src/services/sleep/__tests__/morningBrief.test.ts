import { startHistory } from '../../../../test/support/history';
import { createSleepRecord, SEVEN_HOUR_STAGES } from '../../../../test/support/sleep';
import { formatMorningBriefLine, loadMorningBrief } from '../morningBrief';

const START = '2027-01-07T23:00+01:00';
const USUAL_NIGHTS = ['04', '05', '06'].map((day) =>
  createSleepRecord(`2027-01-${day}T23:00+01:00`),
);

async function loadLine(...records) {
  const { context, clock, importSleeps } = await startHistory();
  await importSleeps(...records);
  const brief = await loadMorningBrief(context.store, clock);
  const { i18n, state } = context.language;
  return brief && formatMorningBriefLine(brief, i18n.t, state.getState().formatter);
}

it('has no brief when the latest night ended over 24 hours ago', async () => {
  expect(await loadLine(...USUAL_NIGHTS)).toBeNull();
});

it('has no brief for a nap', async () => {
  expect(await loadLine(createSleepRecord(START, [['light', 90]]))).toBeNull();
});

it('makes no comparison without a baseline', async () => {
  expect(await loadLine(createSleepRecord(START))).toBe(
    'You got 1h 20m of deep sleep and slept 4h without a break.',
  );
});

it.each([
  [
    'Close to your usual, with 1h 20m of deep sleep and 4h without a break.',
    START,
    SEVEN_HOUR_STAGES,
  ],
  ['You slept 1h 10m longer than usual.', START, [...SEVEN_HOUR_STAGES, ['light', 70]]],
  ['You got 18m more deep sleep than usual.', START, [...SEVEN_HOUR_STAGES, ['deep', 18]]],
  ['You got 1h 10m less REM sleep than usual.', START, SEVEN_HOUR_STAGES.slice(0, -1)],
  ['You were awake 40m longer than usual.', START, [...SEVEN_HOUR_STAGES, ['awake', 40]]],
  ['You fell asleep 1h 30m later than usual.', '2027-01-08T00:30+01:00', SEVEN_HOUR_STAGES],
])('compares the night with its baseline: %s', async (expected, start, runs) => {
  expect(await loadLine(...USUAL_NIGHTS, createSleepRecord(start, runs))).toBe(expected);
});
