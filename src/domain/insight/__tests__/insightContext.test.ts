import { createNightContext } from '../../../../test/support/insightContext';
import { createSleepRecord, createSleeps } from '../../../../test/support/sleep';
import { buildInsightContext } from '../buildInsightContext';
import { insightContextSchema } from '../insightContext';

it('holds no field outside the allow-list', () => {
  const context = createNightContext({ vitals: { email: 'wearer@example.com', flow: 'heavy' } });

  expect(insightContextSchema.parse(context)).toEqual(context);
});

it('compares a vital with the median of the previous nights', () => {
  expect(createNightContext({ vitals: { restingHr: 60 } }).facts.restingHr).toEqual({
    value: 60,
    comparison: { usual: 52, difference: 8, spreadCount: 4, position: 'above' },
  });
});

it('has no comparison after two previous nights', () => {
  expect(createNightContext({ previousNightCount: 2 }).facts.asleep).toEqual({
    value: 410,
    comparison: null,
  });
});

it('limits the baseline to 14 nights', () => {
  expect(createNightContext({ previousNightCount: 20 }).baselineNightCount).toBe(14);
});

it('omits the latency component when the ring measured no latency', () => {
  expect(createNightContext().components.latency).toBeNull();
});

it('uses the offset before a daylight saving change for the onset', () => {
  const sleeps = createSleeps([createSleepRecord('2027-03-27T23:00+01:00', undefined, 120)]);

  const { facts } = buildInsightContext(
    { night: sleeps[0], sleeps, summaries: [] },
    'Europe/Madrid',
  );

  expect([facts.onset.value, facts.wake.value]).toEqual([23 * 60, 7 * 60]);
});

it("does not attribute the main sleep's resting heart rate to a second sleep", () => {
  const sleeps = createSleeps([
    createSleepRecord('2027-01-07T23:00+01:00'),
    createSleepRecord('2027-01-08T13:00+01:00', [['light', 200]]),
  ]);
  const summaries = [{ id: '2027-01-08', restingHr: 52 }];

  const { facts } = buildInsightContext({ night: sleeps[1], sleeps, summaries }, 'Europe/Madrid');

  expect(facts.restingHr).toBeNull();
});
