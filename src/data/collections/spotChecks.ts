/** @file The collection of spot check results, which lists them without reading the sample days. */

import { spotCheckSchema, type SpotCheck } from '../../domain/spotCheck/spotCheck';
import { getMonthShardKey, type Collection } from '../store/collection';

export const spotCheckCollection: Collection<SpotCheck> = {
  name: 'spotChecks',
  schema: spotCheckSchema,
  requiresConsent: true,
  getShardKey: getMonthShardKey,
};
