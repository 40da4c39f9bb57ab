/** @file Offers to resume or save a workout that process termination interrupted. */

import { useState, type ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useUserServices } from '../../context/ServicesContext';
import { useFormatter } from '../../hooks/useFormatter';
import { useWorkoutState } from './useWorkoutState';
import { WorkoutOverview } from './WorkoutOverview';

/** After a dismissal, the workout bar still leads to the workout. */
export function ResumeWorkoutSheet(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { workout: recorder } = useUserServices();
  const { formatTime } = useFormatter();
  const workout = useWorkoutState(({ status, snapshot }) =>
    status === 'interrupted' ? snapshot?.workout : null,
  );
  const [isDismissed, setIsDismissed] = useState(false);
  const finishRequest = useMutation({
    mutationFn: recorder.finish,
    onSuccess: (workoutId) => navigation.navigate('WorkoutSummary', { workoutId }),
  });
  if (!workout) return null;

  function resumeWorkout(): void {
    recorder.resume();
    navigation.navigate('LiveWorkout');
  }

  return (
    <Sheet
      title={t('workout.interrupted.title')}
      isOpen={!isDismissed}
      onClose={() => setIsDismissed(true)}
    >
      <Text color={colors.textSecondary}>
        {t('workout.interrupted.message', { time: formatTime(workout.end, workout.utcOffsetMin) })}
      </Text>
      <WorkoutOverview workout={workout} />
      <Button
        label={t('workout.interrupted.resume')}
        icon="play"
        isDisabled={finishRequest.isPending}
        onPress={resumeWorkout}
      />
      <Button
        label={t('workout.save')}
        variant="secondary"
        isBusy={finishRequest.isPending}
        onPress={finishRequest.mutate}
      />
    </Sheet>
  );
}
