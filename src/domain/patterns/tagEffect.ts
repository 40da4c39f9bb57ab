/** @file Estimates how a metric differs on tagged nights. docs/reports.md describes the model. */

import { clampNumber, getDotProduct } from '../math/arithmetic';
import {
  createNightModel,
  getSlope,
  removeProjection,
  type Night,
  type NightModel,
} from './nightModel';
import { getCriticalT, MIN_DEGREES_OF_FREEDOM } from './studentT';

/** Below this sum of squared residuals, drift and weekends explain nearly all of a tag's nights. */
const MIN_TAG_VARIATION = 1.5;
const MAX_JOINT_AUTOCORRELATION = 0.9;

/** `low` and `high` bound the confidence interval of `difference`. */
export type TagEffect = { difference: number; low: number; high: number };

type Observation = Night & { value: number; isTagged: boolean };

/** Bartlett's factor for two first-order autoregressive series. It never narrows an interval. */
function getVarianceInflation(model: NightModel, tagSeries: number[], errors: number[]): number {
  const product = model.getAutocorrelation(tagSeries) * model.getAutocorrelation(errors);
  const correlation = clampNumber(product, 0, MAX_JOINT_AUTOCORRELATION);
  return (1 + correlation) / (1 - correlation);
}

/** The larger of the classical and the HC1 variance, so that one extreme night is not a pattern. */
function getSlopeVariance(tagSeries: number[], errors: number[], degreesOfFreedom: number): number {
  const tagVariation = getDotProduct(tagSeries, tagSeries);
  const scores = errors.map((error, index) => error * (tagSeries[index] ?? 0));
  const classicalSum = getDotProduct(errors, errors);
  const robustSum = (errors.length * getDotProduct(scores, scores)) / tagVariation;
  return Math.max(classicalSum, robustSum) / (degreesOfFreedom * tagVariation);
}

/** `nights` must be in date order. Null means that the tag's effect is not identifiable. */
export function estimateTagEffect(
  nights: readonly Observation[],
  errorRate: number,
): TagEffect | null {
  const model = createNightModel(nights);
  const tagSeries = model.getResiduals(nights.map(({ isTagged }) => Number(isTagged)));
  if (getDotProduct(tagSeries, tagSeries) < MIN_TAG_VARIATION) return null;

  const valueSeries = model.getResiduals(nights.map(({ value }) => value));
  const difference = getSlope(tagSeries, valueSeries);
  const errors = removeProjection(tagSeries, valueSeries);
  const degreesOfFreedom = nights.length - model.parameterCount - 1;
  if (degreesOfFreedom < MIN_DEGREES_OF_FREEDOM) return null;

  const variance =
    getSlopeVariance(tagSeries, errors, degreesOfFreedom) *
    getVarianceInflation(model, tagSeries, errors);
  const radius = getCriticalT(errorRate, degreesOfFreedom) * Math.sqrt(variance);
  return { difference, low: difference - radius, high: difference + radius };
}
