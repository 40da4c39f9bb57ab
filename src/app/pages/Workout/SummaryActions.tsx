/** @file Shares a saved workout as GPX, or deletes it after confirmation. */

import { type ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { createWorkoutRepository } from '../../../data/repositories/workoutRepository';
import { createGpx } from '../../../domain/workout/gpx';
import type { WorkoutDetail } from '../../../domain/workout/trackCodec';
import { Button } from '../../components/Button';
import { DestructiveButton } from '../../components/DestructiveButton';
import { showToast } from '../../components/Toast';
import { useUserServices } from '../../context/ServicesContext';

export function SummaryActions({ workout, track }: WorkoutDetail): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { platform, store } = useUserServices();
  const shareRequest = useMutation({
    mutationFn: () =>
      platform.fileSharing.shareFile({
        name: `dawnring-${workout.type}-${workout.date}.gpx`,
        mimeType: 'application/gpx+xml',
        content: createGpx(workout, track),
      }),
  });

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
        runAction={() => createWorkoutRepository(store).remove(workout.id)}
        onSuccess={() => {
          showToast('success', t('workout.summary.deleted'));
          navigation.goBack();
        }}
      />
    </>
  );
}
