/** @file Removes slow drift and the weekend effect from a series with one value per night. */

import { bisectLeft, bisectRight, cumsum, sum } from 'd3-array';

import { getDotProduct } from '../math/arithmetic';

const DRIFT_RADIUS_DAYS = 7;

/** `dayIndex` counts calendar days, so a missing night leaves a gap. */
export type Night = { dayIndex: number; isWeekend: boolean };

/** Each series has one value per night, in the order of the model's nights. */
export type NightModel = {
  getResiduals: (series: readonly number[]) => number[];
  /** The correlation between the residuals of consecutive dates. */
  getAutocorrelation: (residuals: readonly number[]) => number;
  /** The degrees of freedom that the drift and the weekend effect use. */
  parameterCount: number;
};

/** The least squares slope through the origin, or 0 if `predictor` is all zeros. */
export function getSlope(predictor: readonly number[], response: readonly number[]): number {
  const sumOfSquares = getDotProduct(predictor, predictor);
  return sumOfSquares === 0 ? 0 : getDotProduct(predictor, response) / sumOfSquares;
}

export function removeProjection(
  predictor: readonly number[],
  response: readonly number[],
): number[] {
  const slope = getSlope(predictor, response);
  return response.map((value, index) => value - slope * (predictor[index] ?? 0));
}

/** `nights` must be in date order. */
export function createNightModel(nights: readonly Night[]): NightModel {
  const dayIndices = nights.map(({ dayIndex }) => dayIndex);
  const followsNight = dayIndices.map((dayIndex, index) => dayIndices[index - 1] === dayIndex - 1);
  const windows = dayIndices.map((dayIndex) => ({
    start: bisectLeft(dayIndices, dayIndex - DRIFT_RADIUS_DAYS),
    end: bisectRight(dayIndices, dayIndex + DRIFT_RADIUS_DAYS),
  }));

  function subtractMovingMean(series: readonly number[]): number[] {
    const prefixSums = cumsum([0, ...series]);
    return windows.map(({ start, end }, index) => {
      const windowSum = (prefixSums[end] ?? 0) - (prefixSums[start] ?? 0);
      return (series[index] ?? 0) - windowSum / (end - start);
    });
  }

  const weekendSeries = subtractMovingMean(nights.map(({ isWeekend }) => Number(isWeekend)));

  return {
    getResiduals: (series) => removeProjection(weekendSeries, subtractMovingMean(series)),

    getAutocorrelation(residuals) {
      const previousResiduals = followsNight.map((hasPrevious, index) =>
        hasPrevious ? (residuals[index - 1] ?? 0) : 0,
      );
      return getSlope(previousResiduals, residuals);
    },

    parameterCount: sum(windows, ({ start, end }) => 1 / (end - start)) + 1,
  };
}
