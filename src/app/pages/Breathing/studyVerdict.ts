/** @file The name and colour of a study's result. */

import type { TFunction } from 'i18next';

import { colors } from '../../../config/tokens';
import type { BreathingStudy } from '../../../domain/breathing/breathingStudy';
import { hasLowCoverage } from '../../../domain/breathing/studyProgress';
import { BAND_COLORS } from './bandColors';

/** Null without a result. The normal band is qualified, and not green, when coverage is low. */
export function getStudyVerdict(
  study: BreathingStudy,
  t: TFunction,
): { name: string; color: string } | null {
  const { band } = study;
  if (band === null) return null;
  if (band === 'normal' && hasLowCoverage(study))
    return { name: t('breathing.result.lowCoverage.normal'), color: colors.breathing };
  return { name: t(`breathing.bands.${band}.name`), color: BAND_COLORS[band] };
}
