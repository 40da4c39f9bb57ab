/** @file Seeds one tag that goes with the wearer's poor nights, and others that are random. */

import { median } from 'd3-array';

import { dailySummaryCollection } from '../../src/data/collections/dailySummaries';
import { customTagCollection, nightTagsCollection } from '../../src/data/collections/tags';
import { getUtcDate, getUtcMidnight } from '../../src/domain/time/localDate';
import { MS_PER_DAY } from '../../src/domain/time/units';
import { createRandom } from '../simulator/wearer/random';
import { DEFAULT_SEED } from '../simulator/wearer/wearer';
import type { SeedContext } from './SeedContext';

const CUSTOM_TAG_ID = 'seed-reading';
const RANDOM_TAGS = [
  { id: 'lateMeal', probability: 0.22 },
  { id: CUSTOM_TAG_ID, probability: 0.3 },
  { id: 'lateCaffeine', probability: 0.04 },
];
/** The simulator raises the resting heart rate of a poor night by at least this much. */
const POOR_NIGHT_RISE_BPM = 4;

export async function seedTags({ services: { store }, range }: SeedContext): Promise<void> {
  const { getUniform } = createRandom(DEFAULT_SEED);
  const summaries = await store
    .getRepository(dailySummaryCollection)
    .list({ from: getUtcDate(range.start) });
  const usualBpm = median(summaries, ({ restingHr }) => restingHr) ?? Infinity;

  const nightTags = summaries.map(({ id: date, restingHr }) => {
    const dayIndex = getUtcMidnight(date) / MS_PER_DAY;
    const tagIds = RANDOM_TAGS.flatMap(({ id, probability }) =>
      getUniform(id, dayIndex) < probability ? id : [],
    );
    const isPoorNight = restingHr !== null && restingHr >= usualBpm + POOR_NIGHT_RISE_BPM;
    return { id: date, tagIds: isPoorNight ? ['alcohol', ...tagIds] : tagIds };
  });

  await store
    .getRepository(customTagCollection)
    .put([{ id: CUSTOM_TAG_ID, name: 'Reading', createdAt: range.start }]);
  await store
    .getRepository(nightTagsCollection)
    .put(nightTags.filter(({ tagIds }) => tagIds.length > 0));
}
