/** @file Shares a saved workout as GPX, or deletes it after confirmation. */

import { type ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { createWorkoutRepository } from '../../../data/repositories/workoutRepository';
import { createGpxInSteps } from '../../../domain/workout/gpx';
import type { WorkoutDetail } from '../../../domain/workout/trackCodec';
import { runInTimeSlices } from '../../../utils/timeSlicing';
import { Button } from '../../components/Button';
import { DestructiveButton } from '../../components/DestructiveButton';
import { showToast } from '../../components/Toast';
import { useUserServices } from '../../context/ServicesContext';

type Props = WorkoutDetail & { onDeletionStart: () => void };

export function SummaryActions({ workout, track, onDeletionStart }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { platform, store } = useUserServices();
  const shareRequest = useMutation({
    mutationFn: async () =>
      platform.fileSharing.shareFile({
        name: `dawnring-${workout.type}-${workout.date}.gpx`,
        mimeType: 'application/gpx+xml',
        content: await runInTimeSlices(createGpxInSteps(workout, track), platform.clock),
      }),
  });

  function deleteWorkout(): Promise<void> {
    onDeletionStart();
    return createWorkoutRepository(store, platform.clock).remove(workout.id);
  }

  return (
    <>
      {track.route.length > 0 && (
        <Button
          label={t('workout.summary.shareGpx')}
          icon="share-outline"
          variant="secondary"
          isBusy={shareRequest.isPending}
          onPress={shareRequest.mutate}
        />
      )}
      <DestructiveButton
        label={t('workout.summary.delete')}
        confirmation={{
          title: t('workout.summary.deleteTitle'),
          message: t('workout.summary.deleteMessage'),
          confirmLabel: t('common.delete'),
        }}
        runAction={deleteWorkout}
        onSuccess={() => {
          showToast('success', t('workout.summary.deleted'));
          navigation.goBack();
        }}
      />
    </>
  );
}
