/** @file Scale domains, gaps and label positions of charts. */

import { extent, sum, ticks, tickStep } from 'd3-array';

export type ChartPoint = { x: number; y: number };
export type ValueBand = { low: number; high: number };

export type ValueLimits = {
  /** The smallest span of the y axis, so that noise does not look like change. */
  minYSpan: number;
  /** The largest possible value, such as 100 for a percentage. */
  maxY?: number;
};

/** An interval of x without points, and the text that explains it. */
export type ChartGap = { start: number; end: number; label: string };

/** `fraction` is the position along the plot's width, from 0 to 1. */
export type AxisTick = { fraction: number; label: string };

export type PositionedLabel = { label: string; left: number; width: number };

const LABEL_SPACING = 4;
const LABEL_WIDTH_MARGIN = 6;
const MAX_Y_TICK_COUNT = 4;
/** An axis is rounded outward to about an eighth of its span, so that the series fills most of it. */
const ROUNDING_STEP_COUNT = 8;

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

/** Covers the points and `band`, within `limits`. A non-negative series has a non-negative domain. */
export function getValueDomain(
  points: readonly ChartPoint[],
  { minYSpan, maxY = Infinity }: ValueLimits,
  band?: ValueBand | null,
): [number, number] {
  const [min = 0, max = 0] = extent([
    ...points.map(({ y }) => y),
    ...(band ? [band.low, band.high] : []),
  ]);
  const span = Math.max(max - min, minYSpan);
  const high = Math.min((min + max + span) / 2, Math.max(max, maxY));
  return min >= 0 && high < span ? [0, span] : [high - span, high];
}

/** Two to four round values inside `domain`. */
export function getValueTicks([low, high]: [number, number]): number[] {
  const values = ticks(low, high, MAX_Y_TICK_COUNT);
  return values.length <= MAX_Y_TICK_COUNT ? values : values.filter((_, index) => index % 2 === 0);
}

/** The round, evenly spaced bottom, middle and top of an axis that covers `domain`. */
export function getBoundingTicks([low, high]: [number, number]): [number, number, number] {
  const step = tickStep(low, high, ROUNDING_STEP_COUNT);
  let lowIndex = Math.floor(low / step);
  let highIndex = Math.ceil(high / step);
  // The middle needs an even step count. Extending the odd end never passes 0 or 100.
  if ((highIndex - lowIndex) % 2 !== 0) {
    if (lowIndex % 2 === 0) highIndex += 1;
    else lowIndex -= 1;
  }
  return [lowIndex * step, ((lowIndex + highIndex) / 2) * step, highIndex * step];
}

function estimateCharacterWidth(character: string): number {
  if (/[\s.,:]/.test(character)) return 4;
  return /[\u4e00-\u9fff]/.test(character) ? 12 : 6.8;
}

/** At the caption size, with a margin for wide letters. */
export function estimateLabelWidth(label: string): number {
  return sum(label, estimateCharacterWidth) + LABEL_WIDTH_MARGIN;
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
