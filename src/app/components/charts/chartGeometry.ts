/** @file Scale domains, gaps and label positions of charts. */

import { extent } from 'd3-array';

export type ChartPoint = { x: number; y: number };
export type ValueBand = { low: number; high: number };

/** `fraction` is the position along the plot's width, from 0 to 1. */
export type AxisTick = { fraction: number; label: string };

export type PositionedLabel = { label: string; left: number; width: number };

const LABEL_SPACING = 4;

/** Splits `points`, which must be in x order, wherever neighbours are more than `maxGap` apart. */
export function splitAtGaps(points: readonly ChartPoint[], maxGap: number): ChartPoint[][] {
  const runs: ChartPoint[][] = [];
  let previousX = -Infinity;
  for (const point of points) {
    if (runs.length === 0 || point.x - previousX > maxGap) runs.push([]);
    runs.at(-1)?.push(point);
    previousX = point.x;
  }
  return runs;
}

/** Covers the points and `band` and spans at least `minSpan`, so that noise does not look like change. */
export function getValueDomain(
  points: readonly ChartPoint[],
  minSpan: number,
  band?: ValueBand | null,
): [number, number] {
  const [min = 0, max = 0] = extent([
    ...points.map(({ y }) => y),
    ...(band ? [band.low, band.high] : []),
  ]);
  const span = Math.max(max - min, minSpan);
  const low = (min + max - span) / 2;
  return min >= 0 && low < 0 ? [0, span] : [low, low + span];
}

/** At the caption size; a CJK character is about twice as wide as a Latin one. */
export function estimateLabelWidth(label: string): number {
  return [...label].reduce((width, character) => width + (character > '\u2e7f' ? 12 : 6.8), 6);
}

/** Keeps labels inside `plotWidth` and drops those that would overlap. The first and last have priority. */
export function positionAxisLabels(
  ticks: readonly AxisTick[],
  plotWidth: number,
): PositionedLabel[] {
  const candidates = ticks.map(({ fraction, label }) => {
    const width = estimateLabelWidth(label);
    return {
      label,
      width,
      left: Math.max(0, Math.min(plotWidth - width, fraction * plotWidth - width / 2)),
    };
  });
  const labels: PositionedLabel[] = [];
  for (const candidate of [...candidates.slice(-1), ...candidates.slice(0, -1)]) {
    const hasOverlap = labels.some(
      ({ left, width }) =>
        candidate.left < left + width + LABEL_SPACING &&
        left < candidate.left + candidate.width + LABEL_SPACING,
    );
    if (!hasOverlap) labels.push(candidate);
  }
  return labels.sort((a, b) => a.left - b.left);
}
