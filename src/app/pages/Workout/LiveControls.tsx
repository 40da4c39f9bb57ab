/** @file Pause, resume and stop. Stopping and discarding each ask for confirmation. */

import { useState, type ReactElement } from 'react';
import { StackActions, useNavigation } from '@react-navigation/native';
import { YStack } from '@tamagui/stacks';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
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
    <Sheet isOpen title={t(`workout.${sheetKey}.title`)} onClose={onClose}>
      <Text color={colors.textSecondary} marginBottom={8}>
        {t(`workout.${sheetKey}.message`)}
      </Text>
      <Button
        label={t(isDiscarding ? 'workout.discard' : 'workout.save')}
        variant={isDiscarding ? 'destructive' : 'primary'}
        isBusy={request.isPending}
        onPress={request.mutate}
      />
      <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
      {!isDiscarding && (
        <Button
          label={t('workout.discard')}
          variant="destructive"
          isDisabled={request.isPending}
          onPress={() => setIsDiscarding(true)}
        />
      )}
    </Sheet>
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
      <ButtonRow>
        <Button
          label={t('workout.stop')}
          icon="stop"
          variant="secondary"
          onPress={() => setIsStopping(true)}
        />
        <Button
          label={t(isRecording ? 'workout.pause' : 'workout.resume')}
          icon={isRecording ? 'pause' : 'play'}
          onPress={togglePause}
        />
      </ButtonRow>
      {isStopping && <StopSheet onClose={() => setIsStopping(false)} />}
    </YStack>
  );
}
