import { getValueDomain, positionAxisLabels, splitAtGaps } from '../chartGeometry';

it('splits a series where points are more than maxGap apart', () => {
  const points = [0, 1, 3].map((x) => ({ x, y: 60 }));

  expect(splitAtGaps(points, 1).map((run) => run.length)).toEqual([2, 1]);
});

it('centres a constant series in the minimum span', () => {
  expect(getValueDomain([{ x: 0, y: 60 }], 10)).toEqual([55, 65]);
});

it('keeps the domain of a non-negative series above zero', () => {
  expect(getValueDomain([{ x: 0, y: 2 }], 10)).toEqual([0, 10]);
});

it('drops a label that overlaps the last label', () => {
  const ticks = [
    { fraction: 0, label: '23:04' },
    { fraction: 0.9, label: '06:00' },
    { fraction: 1, label: '06:39' },
  ];

  expect(positionAxisLabels(ticks, 250).map(({ label }) => label)).toEqual(['23:04', '06:39']);
});
