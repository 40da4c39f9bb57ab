/** @file Pause, resume and stop. Stopping and discarding each ask for confirmation. */

import { useState, type ReactElement } from 'react';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { sizes } from '../../../config/tokens';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useUserServices } from '../../context/ServicesContext';
import { useWorkoutState } from './useWorkoutState';

function StopSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { workout, platform } = useUserServices();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const discardRequest = useMutation({
    mutationFn: workout.discard,
    onSuccess: () => navigation.goBack(),
  });
  const finishRequest = useMutation({
    mutationFn: workout.finish,
    onSuccess(workoutId) {
      platform.playHaptic('success');
      navigation.dispatch(StackActions.replace('WorkoutSummary', { workoutId }));
    },
  });
  const request = isDiscarding ? discardRequest : finishRequest;
  const sheetKey = isDiscarding ? 'discardSheet' : 'stopSheet';

  return (
    <ConfirmSheet
      isOpen
      title={t(`workout.${sheetKey}.title`)}
      message={t(`workout.${sheetKey}.message`)}
      confirmLabel={t(isDiscarding ? 'workout.discard' : 'workout.save')}
      variant={isDiscarding ? 'destructive' : 'primary'}
      isBusy={request.isPending}
      onConfirm={request.mutate}
      onClose={onClose}
    >
      {!isDiscarding && (
        <Button
          label={t('workout.discard')}
          variant="destructive"
          isDisabled={request.isPending}
          onPress={() => setIsDiscarding(true)}
        />
      )}
    </ConfirmSheet>
  );
}

export function LiveControls(): ReactElement {
  const { t } = useTranslation();
  const { workout, platform } = useUserServices();
  const isRecording = useWorkoutState(({ status }) => status === 'recording');
  const [isStopping, setIsStopping] = useState(false);

  function togglePause(): void {
    platform.playHaptic('selection');
    if (isRecording) workout.pause();
    else workout.resume();
  }

  return (
    <YStack>
      <XStack gap={sizes.cardGap}>
        <Button
          label={t('workout.stop')}
          icon="stop"
          variant="secondary"
          isFlexible
          onPress={() => setIsStopping(true)}
        />
        <Button
          label={t(isRecording ? 'workout.pause' : 'workout.resume')}
          icon={isRecording ? 'pause' : 'play'}
          isFlexible
          onPress={togglePause}
        />
      </XStack>
      {isStopping && <StopSheet onClose={() => setIsStopping(false)} />}
    </YStack>
  );
}
