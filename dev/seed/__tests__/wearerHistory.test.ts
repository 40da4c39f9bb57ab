import { SAMPLE_TYPES } from '../../../src/domain/samples/sample';
import { startPairedRing } from '../../../test/support/ring';
import { createTestContext } from '../../../test/support/userContext';
import { generateRingHistory } from '../wearerHistory';

const RANGE = {
  start: Date.parse('2027-01-03T00:00:00+01:00'),
  end: Date.parse('2027-01-08T09:00:00+01:00'),
};

it.each(SAMPLE_TYPES.filter((type) => type !== 'resp'))(
  'generates the %s samples that a ring sync stores',
  async (type) => {
    const { context, controls, clock } = await createTestContext();
    await startPairedRing({ context, clock });
    const syncedSamples = (await context.samples.list([type], RANGE))[type];

    const { samples } = generateRingHistory(controls.simulator.wearer, RANGE, clock.getTimeZone());

    expect(syncedSamples.length).toBeGreaterThan(50);
    expect(samples.filter((sample) => sample.type === type)).toEqual(syncedSamples);
  },
);
