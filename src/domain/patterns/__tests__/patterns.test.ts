import { range } from 'd3-array';

import { createRandom } from '../../../../dev/simulator/wearer/random';
import { createSummaries } from '../../../../test/support/summaries';
import { findPatterns } from '../patterns';

/** With 90 nights, index 0 is a Sunday. */
const LAST_DATE = '2027-01-08';
const { getUniform } = createRandom(1);

const isEveryFourth = (index) => index % 4 === 0;
const isWeekend = (index) => [0, 6].includes(index % 7);

/** Resting heart rate is 55 ± 2 bpm plus `getRise(index)`. Returns the pattern of the first tag. */
function findPattern({
  isTagged = isEveryFourth,
  getRise = () => 0,
  tagIds = ['alcohol'],
  getValues,
}) {
  const summaries = createSummaries(
    LAST_DATE,
    range(90).map((index) => ({
      restingHr: 55 + getUniform('noise', index, -2, 2) + getRise(index),
      ...getValues?.(index),
    })),
  );
  const nightTags = summaries
    .filter((_, index) => isTagged(index))
    .map(({ id }) => ({ id, tagIds }));
  return findPatterns(
    summaries,
    nightTags,
    tagIds.map((id) => ({ id, name: null })),
  )[0];
}

function getHeartRateEffect({ effects }) {
  return effects.find(({ metric }) => metric === 'restingHr');
}

describe('a tag that adds 5 bpm', () => {
  const getRise = (index) => (isEveryFourth(index) ? 5 : 0);

  it('is a clear pattern with its night counts', () => {
    expect(findPattern({ getRise })).toMatchObject({
      status: 'clear',
      taggedNightCount: 23,
      untaggedNightCount: 67,
    });
  });

  it('is clear for resting heart rate alone', () => {
    const clearEffects = findPattern({ getRise }).effects.filter(({ isClear }) => isClear);

    expect(clearEffects.map(({ metric }) => metric)).toEqual(['restingHr']);
  });

  it('is estimated correctly under a drift of 18 bpm', () => {
    const pattern = findPattern({ getRise: (index) => getRise(index) + index / 5 });

    expect(getHeartRateEffect(pattern).difference).toBeCloseTo(5, 0);
  });

  it('has a wider interval when more tags are tested', () => {
    const singleTagPattern = findPattern({ getRise });
    const amongOthers = findPattern({ getRise, tagIds: range(18).map(String) });

    expect(getHeartRateEffect(amongOthers).high).toBeGreaterThan(
      getHeartRateEffect(singleTagPattern).high,
    );
  });
});

describe('a tag without an effect', () => {
  it('is unclear when it becomes common while the heart rate drifts', () => {
    const isTagged = (index) => index > 45 && index % 2 === 0;

    expect(findPattern({ isTagged, getRise: (index) => index / 5 }).status).toBe('unclear');
  });

  it('is unclear when it is common on weekends, which have a higher heart rate', () => {
    const pattern = findPattern({
      isTagged: (index) => (isWeekend(index) ? index % 3 > 0 : index % 15 === 0),
      getRise: (index) => (isWeekend(index) ? 8 : 0),
    });

    expect(pattern.status).toBe('unclear');
  });

  it('is unclear when one of its six nights is extreme', () => {
    const pattern = findPattern({
      isTagged: (index) => index % 15 === 0,
      getRise: (index) => (index === 45 ? 40 : 0),
    });

    expect(pattern.status).toBe('unclear');
  });
});

describe('nights from before a tag was in use', () => {
  it('are not counted as untagged', () => {
    const pattern = findPattern({ isTagged: (index) => index >= 60 && isEveryFourth(index) });

    expect(pattern).toMatchObject({ taggedNightCount: 8, untaggedNightCount: 22 });
  });

  it('are not controls for a weekend habit that the wearer began to tag later', () => {
    const pattern = findPattern({
      isTagged: (index) => index >= 55 && isWeekend(index),
      getRise: (index) => (isWeekend(index) ? 5 : 0),
    });

    expect(pattern).toMatchObject({ status: 'confounded', effects: [] });
  });

  it.each([
    ['built-in', { id: 'travel', name: null }, 89],
    ['custom', { id: 'sauna', name: 'Sauna' }, 9],
  ])('end at the expected night for a %s tag that is used second', (_kind, tag, expectedCount) => {
    const summaries = createSummaries(LAST_DATE, Array(90).fill({}));
    const nightTags = [
      { id: summaries[0].id, tagIds: ['alcohol'] },
      { id: summaries[80].id, tagIds: [tag.id] },
    ];

    expect(findPatterns(summaries, nightTags, [tag])[0].untaggedNightCount).toBe(expectedCount);
  });
});

describe('insufficient evidence', () => {
  it.each([
    ['fewTaggedNights', (index) => index % 18 === 0],
    ['fewUntaggedNights', (index) => index % 7 !== 0],
    ['fewUntaggedNights', (index) => index >= 45],
    ['confounded', isWeekend],
    ['confounded', (index) => index < 45],
  ])('reports %s without an estimate', (status, isTagged) => {
    const pattern = findPattern({ isTagged, getRise: (index) => (isTagged(index) ? 20 : 0) });

    expect(pattern).toMatchObject({ status, effects: [] });
  });

  it('omits a metric that was not measured', () => {
    const { effects } = findPattern({ getValues: () => ({ hrvAvg: null }) });

    expect(effects.map(({ metric }) => metric)).toEqual(['sleepScore', 'restingHr']);
  });

  it('does not count a tagged night without a recorded sleep', () => {
    const pattern = findPattern({
      getValues: (index) => (index === 0 ? { sleepScore: null } : {}),
    });

    expect(pattern.taggedNightCount).toBe(22);
  });

  it('omits an unused tag', () => {
    expect(findPattern({ isTagged: () => false })).toBeUndefined();
  });
});
