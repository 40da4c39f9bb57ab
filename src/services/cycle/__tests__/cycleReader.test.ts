import { range } from 'd3-array';

import { createTestContext } from '../../../../test/support/userContext';
import { cycleEntryCollection } from '../../../data/cycle/cycleRepository';
import { listCompletedCycles } from '../../../domain/cycle/cycleHistory';
import { listPeriods } from '../../../domain/cycle/periods';
import { addDays, getTrailingRange, listDates } from '../../../domain/time/localDate';
import { loadCycleOverview } from '../cycleReader';

const TODAY = '2027-01-08';

/** The cycle lengths vary between 23 and 33 days. */
async function storePeriods(periodCount, periodDays = 5) {
  const { store } = (await createTestContext()).context;
  const entries = range(periodCount)
    .map((index) => addDays(TODAY, -28 * index - (index ** 2 % 11)))
    .flatMap((lastDate) => listDates(getTrailingRange(lastDate, periodDays)))
    .map((id) => ({ id, flow: 'medium', symptoms: [], importedFrom: null }));
  await store.getRepository(cycleEntryCollection).put(entries);
  return { store, entries };
}

it.each([
  { periodDays: 5, pageCount: 1, cycleCount: 12 },
  { periodDays: 5, pageCount: 2, cycleCount: 24 },
  { periodDays: 9, pageCount: 1, cycleCount: 12 },
])(
  'lists $cycleCount cycles of $periodDays-day periods as the whole history does',
  async ({ periodDays, pageCount, cycleCount }) => {
    const { store, entries } = await storePeriods(60, periodDays);

    const { completedCycles } = await loadCycleOverview(store, TODAY, pageCount);

    expect(completedCycles).toHaveLength(cycleCount);
    expect(completedCycles).toEqual(listCompletedCycles(listPeriods(entries)).slice(0, cycleCount));
  },
);

it.each([
  [24, false],
  [25, true],
])('with %d periods, hasOlderEntries of the first page is %s', async (periodCount, expected) => {
  const { store } = await storePeriods(periodCount);

  expect((await loadCycleOverview(store, TODAY)).hasOlderEntries).toBe(expected);
});
