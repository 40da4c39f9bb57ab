/** @file The SVG geometry of the hills and stars, shared by the screens and the app icon. */

import { area, curveBumpX } from 'd3-shape';

/** Crests and troughs from back to front, as [fraction of the width, fraction of `hillHeight`]. */
const HILL_PROFILES: [number, number][][] = [
  [
    [-0.12, 0.88],
    [0.08, 1],
    [0.5, 0.58],
    [0.94, 1.04],
    [1.25, 0.8],
  ],
  [
    [-0.15, 0.66],
    [0.11, 0.82],
    [0.5, 0.46],
    [0.88, 0.82],
    [1.2, 0.6],
  ],
  [
    [-0.15, 0.4],
    [0.09, 0.5],
    [0.5, 0.27],
    [0.91, 0.5],
    [1.2, 0.4],
  ],
];

/** [fraction of the width, fraction of the star field's height, radius] */
export const STARS = [
  [0.04, 0.62, 0.9],
  [0.12, 0.3, 0.7],
  [0.26, 0.52, 0.9],
  [0.33, 0.12, 0.7],
  [0.39, 0.7, 1],
  [0.56, 0.1, 0.9],
  [0.64, 0.2, 0.8],
  [0.67, 0.55, 1],
  [0.73, 0.24, 1],
  [0.82, 0.38, 0.8],
  [0.86, 0.16, 0.6],
  [0.9, 0.04, 0.9],
  [0.97, 0.6, 0.7],
] as const;

export const SPARKLES = [
  [0.2, 0.3, 5],
  [0.17, 0.72, 5.5],
  [0.47, 0.26, 3.5],
  [0.8, 0.9, 4.5],
] as const;

export function createHillPaths(width: number, height: number, hillHeight: number): string[] {
  const createPath = area()
    .x(([x]) => x * width)
    .y0(height)
    .y1(([, y]) => height - y * hillHeight)
    .curve(curveBumpX);
  return HILL_PROFILES.map((profile) => createPath(profile) ?? '');
}

/** A four-pointed star. */
export function createSparklePath(x: number, y: number, radius: number): string {
  const curve = `Q${x},${y}`;
  return `M${x},${y - radius} ${curve} ${x + radius},${y} ${curve} ${x},${y + radius} ${curve} ${x - radius},${y} ${curve} ${x},${y - radius}Z`;
}
