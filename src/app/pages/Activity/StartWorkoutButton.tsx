/** @file The primary action of the Activity tab, and its workout type picker. */

import { useState, type ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { YStack } from '@tamagui/stacks';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { isOutdoorType, WORKOUT_TYPES } from '../../../domain/workout/workout';
import { Button } from '../../components/Button';
import { ListGroup, ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useUserServices } from '../../context/ServicesContext';
import { useWorkoutState } from '../Workout/useWorkoutState';
import { WORKOUT_ICONS } from '../Workout/workoutIcons';

export function StartWorkoutButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { workout, platform } = useUserServices();
  const isIdle = useWorkoutState(({ status }) => status === 'idle');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const beginRequest = useMutation({
    mutationFn: workout.begin,
    onSuccess() {
      platform.playHaptic('success');
      setIsPickerOpen(false);
      navigation.navigate('LiveWorkout');
    },
  });

  return (
    <YStack>
      {isIdle ? (
        <Button
          label={t('activity.startWorkout')}
          icon="play"
          onPress={() => setIsPickerOpen(true)}
        />
      ) : (
        <Button
          label={t('activity.returnToWorkout')}
          icon="stopwatch"
          onPress={() => navigation.navigate('LiveWorkout')}
        />
      )}
      <Sheet
        title={t('workout.picker.title')}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
      >
        <ListGroup>
          {WORKOUT_TYPES.map((type) => (
            <ListRow
              key={type}
              {...WORKOUT_ICONS[type]}
              title={t(`workout.types.${type}`)}
              subtitle={t(isOutdoorType(type) ? 'workout.picker.outdoor' : 'workout.picker.indoor')}
              isDisabled={beginRequest.isPending}
              onPress={() => beginRequest.mutate(type)}
            />
          ))}
        </ListGroup>
        <Text variant="caption" textAlign="center">
          {t('workout.picker.locationNote')}
        </Text>
      </Sheet>
    </YStack>
  );
}
