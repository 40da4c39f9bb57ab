/** @file The colour of each band. The band's name always accompanies it. */

import { colors } from '../../../config/tokens';
import type { BreathingBand } from '../../../domain/breathing/breathingStudy';

export const BAND_COLORS: Record<BreathingBand, string> = {
  normal: colors.positive,
  mild: colors.accent,
  elevated: colors.error,
};
