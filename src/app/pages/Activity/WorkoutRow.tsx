/** @file One saved workout in the list. */

import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Workout } from '../../../domain/workout/workout';
import { ListGroup, ListRow } from '../../components/ListRow';
import { useWorkoutFormat } from '../Workout/useWorkoutFormat';
import { WORKOUT_ICONS } from '../Workout/workoutIcons';

export function WorkoutRow({ workout }: { workout: Workout }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatOverview } = useWorkoutFormat();
  return (
    <ListGroup>
      <ListRow
        {...WORKOUT_ICONS[workout.type]}
        title={t(`workout.types.${workout.type}`)}
        subtitle={formatOverview(workout)}
        onPress={() => navigation.navigate('WorkoutSummary', { workoutId: workout.id })}
      />
    </ListGroup>
  );
}
