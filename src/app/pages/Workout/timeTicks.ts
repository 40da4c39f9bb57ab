/** @file The labelled times of a workout's chart. */

import type { Workout } from '../../../domain/workout/workout';
import type { Formatter } from '../../../services/language/formatter';
import type { AxisTick } from '../../components/charts/chartGeometry';

/** The start, middle and end. A tick that would repeat another's minute is omitted, the middle one first. */
export function getTimeTicks(
  { start, end, utcOffsetMin }: Workout,
  { formatTime }: Formatter,
): AxisTick[] {
  const createTick = (fraction: number): AxisTick => ({
    fraction,
    label: formatTime(start + fraction * (end - start), utcOffsetMin),
  });
  const [first, middle, last] = [createTick(0), createTick(0.5), createTick(1)];
  if (first.label === last.label) return [first];
  return [first.label, last.label].includes(middle.label) ? [first, last] : [first, middle, last];
}
