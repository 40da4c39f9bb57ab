import { createSleepRecord, createSleeps } from '../../../../test/support/sleep';
import { getNightBaseline } from '../nightBaseline';

/** The first night ends on 2027-01-02. */
function createNights(metric, values) {
  const records = values.map((_, index) => createSleepRecord(`2027-01-0${index + 1}T23:00+01:00`));
  return createSleeps(records).map((sleep, index) => ({ ...sleep, [metric]: values[index] }));
}

it('takes the usual heart rate from the nights before the wake date', () => {
  const sleeps = createNights('avgHr', [58, 60, 61, 90]);

  expect(getNightBaseline(sleeps, 'avgHr', '2027-01-05')).toMatchObject({ low: 57, high: 63 });
});

it('needs three measured nights', () => {
  expect(getNightBaseline(createNights('avgHr', [58, null, 61]), 'avgHr', '2027-01-05')).toBeNull();
});

it('ends the usual blood oxygen range at 100%', () => {
  const sleeps = createNights('avgSpo2', [99, 99, 99]);

  expect(getNightBaseline(sleeps, 'avgSpo2', '2027-01-05')).toMatchObject({ low: 97.5, high: 100 });
});
