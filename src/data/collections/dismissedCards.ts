/** @file The cards of Today that the wearer has dismissed on this phone. */

import { z } from 'zod';

import { localDateSchema, type LocalDate } from '../../domain/time/localDate';
import type { ValueDefinition } from '../store/collection';

/** The date of the last dismissed card, by kind. */
export const dismissedCardsValue: ValueDefinition<Record<string, LocalDate>> = {
  name: 'dismissedCards',
  schema: z.record(z.string(), localDateSchema),
  requiresConsent: true,
};
