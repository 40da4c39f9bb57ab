/** @file Synthetic fixes along city blocks, with a position error as large as their reported accuracy. */

import { range } from 'd3-array';

import { MS_PER_SECOND } from '../../src/domain/time/units';
import type { LocationFix } from '../../src/domain/workout/route';
import { createRandom } from '../simulator/wearer/random';

const BLOCK_LENGTH_M = 200;
/** At the equator. */
const METERS_PER_DEGREE = { lat: 110_574.28, lon: 111_319.49 };
/** Android's accuracy is the radius that holds 68% of the fixes: this many standard deviations of one axis. */
const SIGMAS_PER_ACCURACY = 1.51;

export type NoisyPath = {
  speedMps: number;
  durationSec: number;
  accuracyM: number;
  /** The error takes an independent value at this interval, and is interpolated in between. */
  correlationSec: number;
  seed: number;
};

/** One fix a second on a path that turns by 90° after each block. */
export function createNoisyFixes(path: NoisyPath): LocationFix[] {
  const { speedMps, durationSec, accuracyM, correlationSec, seed } = path;
  const random = createRandom(seed);

  /** The Box–Muller transform. */
  function getNormal(axis: string, index: number): number {
    const radius = Math.sqrt(-2 * Math.log(1 - random.getUniform(`${axis}Radius`, index)));
    return radius * Math.cos(random.getUniform(`${axis}Angle`, index, 0, 2 * Math.PI));
  }

  /** Sine and cosine weights keep the variance constant between two independent values. */
  function getErrorM(axis: string, second: number): number {
    const index = Math.floor(second / correlationSec);
    const phaseRad = ((second / correlationSec - index) * Math.PI) / 2;
    const sigmaCount =
      Math.cos(phaseRad) * getNormal(axis, index) + Math.sin(phaseRad) * getNormal(axis, index + 1);
    return (sigmaCount * accuracyM) / SIGMAS_PER_ACCURACY;
  }

  return range(durationSec + 1).map((second) => {
    const distanceM = speedMps * second;
    const remainderM = distanceM % (2 * BLOCK_LENGTH_M);
    const eastM = (distanceM - remainderM) / 2 + Math.min(remainderM, BLOCK_LENGTH_M);
    return {
      ts: second * MS_PER_SECOND,
      lat: (distanceM - eastM + getErrorM('north', second)) / METERS_PER_DEGREE.lat,
      lon: (eastM + getErrorM('east', second)) / METERS_PER_DEGREE.lon,
      accuracyM,
    };
  });
}
