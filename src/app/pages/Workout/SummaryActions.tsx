/** @file Shares a saved workout as GPX, or deletes it after confirmation. */

import { useState, type ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { createWorkoutRepository } from '../../../data/repositories/workoutRepository';
import { createGpx } from '../../../domain/workout/gpx';
import type { WorkoutDetail } from '../../../domain/workout/trackCodec';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { showToast } from '../../components/Toast';
import { useUserServices } from '../../context/ServicesContext';

export function SummaryActions({ workout, track }: WorkoutDetail): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { platform, store } = useUserServices();
  const [isConfirmOpen, setIsConfirmOpen] = useState(false);
  const shareRequest = useMutation({
    mutationFn: () =>
      platform.fileSharing.shareFile({
        name: `dawnring-${workout.type}-${workout.date}.gpx`,
        mimeType: 'application/gpx+xml',
        content: createGpx(workout, track),
      }),
  });
  const deleteRequest = useMutation({
    mutationFn: () => createWorkoutRepository(store).remove(workout.id),
    onSuccess() {
      setIsConfirmOpen(false);
      showToast('success', t('workout.summary.deleted'));
      navigation.goBack();
    },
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
      <Button
        label={t('workout.summary.delete')}
        icon="trash-outline"
        variant="destructive"
        onPress={() => setIsConfirmOpen(true)}
      />
      <ConfirmSheet
        title={t('workout.summary.deleteTitle')}
        message={t('workout.summary.deleteMessage')}
        confirmLabel={t('common.delete')}
        isOpen={isConfirmOpen}
        isBusy={deleteRequest.isPending}
        onConfirm={deleteRequest.mutate}
        onClose={() => setIsConfirmOpen(false)}
      />
    </>
  );
}
