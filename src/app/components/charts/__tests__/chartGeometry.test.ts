import fc from 'fast-check';

import {
  getBoundingTicks,
  getValueDomain,
  getValueTicks,
  positionAxisLabels,
  splitAtGaps,
} from '../chartGeometry';

function createPoints(...values) {
  return values.map((y, x) => ({ x, y }));
}

it('splits a series where points are more than maxGap apart', () => {
  const points = [0, 1, 3].map((x) => ({ x, y: 60 }));

  expect(splitAtGaps(points, 1).map((run) => run.length)).toEqual([2, 1]);
});

it('returns no run for a series without points', () => {
  expect(splitAtGaps([], 1)).toEqual([]);
});

it('returns a finite domain for a series without points', () => {
  expect(getValueDomain([], { minYSpan: 10 })).toEqual([0, 10]);
});

it('centres a single point in the minimum span', () => {
  expect(getValueDomain(createPoints(60), { minYSpan: 10 })).toEqual([55, 65]);
});

it('centres a constant series in the minimum span', () => {
  expect(getValueDomain(createPoints(60, 60, 60), { minYSpan: 10 })).toEqual([55, 65]);
});

it('keeps the domain of a non-negative series above zero', () => {
  expect(getValueDomain(createPoints(2), { minYSpan: 10 })).toEqual([0, 10]);
});

it('ends the domain of a percentage at maxY', () => {
  expect(getValueDomain(createPoints(99), { minYSpan: 6, maxY: 100 })).toEqual([94, 100]);
});

it('extends the domain to the band', () => {
  expect(getValueDomain(createPoints(60), { minYSpan: 10 }, { low: 40, high: 50 })).toEqual([
    40, 60,
  ]);
});

it('labels any domain with two to four ticks', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -50, max: 2000 }),
      fc.integer({ min: 5, max: 2000 }),
      (low, span) => {
        expect([2, 3, 4]).toContain(getValueTicks([low / 10, (low + span) / 10]).length);
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});

it.each([
  { low: 55, high: 108, expected: [50, 80, 110] },
  { low: 94, high: 100, expected: [94, 97, 100] },
  { low: 0, high: 100, expected: [0, 50, 100] },
  { low: -0.45, high: 0.55, expected: [-0.6, 0, 0.6] },
])('bounds $low to $high with the ticks $expected', ({ low, high, expected }) => {
  expect(getBoundingTicks([low, high])).toEqual(expected.map((tick) => expect.closeTo(tick)));
});

describe('the axis of any percentage series', () => {
  function assertForAllDomains(assertDomain) {
    const values = fc.array(fc.integer({ min: 0, max: 100 }), { minLength: 1, maxLength: 3 });
    const domains = values.map((series) =>
      getValueDomain(createPoints(...series), { minYSpan: 6, maxY: 100 }),
    );
    fc.assert(fc.property(domains, assertDomain), { seed: 1, numRuns: 2000 });
  }

  it('has integer ticks from 0 to 100', () => {
    assertForAllDomains((domain) => {
      const isInvalid = (tick) => !Number.isInteger(tick) || tick < 0 || tick > 100;

      expect(getBoundingTicks(domain).filter(isInvalid)).toEqual([]);
    });
  });

  it('gives at least 60% of its height to the domain', () => {
    assertForAllDomains(([low, high]) => {
      const [bottom, , top] = getBoundingTicks([low, high]);

      expect((high - low) / (top - bottom)).toBeGreaterThanOrEqual(0.6);
    });
  });
});

it('drops a label that overlaps the last label', () => {
  const ticks = [
    { fraction: 0, label: '23:04' },
    { fraction: 0.9, label: '06:00' },
    { fraction: 1, label: '06:39' },
  ];

  expect(positionAxisLabels(ticks, 250).map(({ label }) => label)).toEqual(['23:04', '06:39']);
});
