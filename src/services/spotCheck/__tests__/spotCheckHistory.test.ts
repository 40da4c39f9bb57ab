import { createTestContext } from '../../../../test/support/userContext';
import { spotCheckCollection } from '../../../data/collections/spotChecks';
import { createSpotCheck } from '../../../domain/spotCheck/spotCheck';
import { loadSpotChecks } from '../spotCheckHistory';

it.each([
  { limit: 2, expectedValues: [63, 62], hasMore: true },
  { limit: 3, expectedValues: [63, 62, 61], hasMore: false },
])('loads the latest $limit of three results', async ({ limit, expectedValues, hasMore }) => {
  const { context } = await createTestContext();
  const spotChecks = ['2025-03-01', '2026-12-31', '2027-01-01'].map((date, index) =>
    createSpotCheck('hr', [61 + index], { ts: Date.parse(date), utcOffsetMin: 60 }),
  );
  await context.store.getRepository(spotCheckCollection).put(spotChecks);

  expect(await loadSpotChecks(context.store, limit)).toMatchObject({
    spotChecks: expectedValues.map((value) => ({ value })),
    hasMore,
  });
});
