/** @file Says what a confirmed action does to the workout in progress, if there is one. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorText } from '../../components/ErrorText';
import { useWorkoutState } from './useWorkoutState';

type Props = { outcome: 'interrupted' | 'discarded' };

export function ActiveWorkoutWarning({ outcome }: Props): ReactElement | null {
  const { t } = useTranslation();
  const hasWorkout = useWorkoutState(({ status }) => status !== 'idle');
  return hasWorkout ? <ErrorText message={t(`workout.warnings.${outcome}`)} /> : null;
}
