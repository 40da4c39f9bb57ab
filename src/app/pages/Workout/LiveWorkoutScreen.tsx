/** @file The workout in progress. Leaving this screen does not stop it. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import { isOutdoorType } from '../../../domain/workout/workout';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { StatRow } from '../../components/Quantity';
import { Screen } from '../../components/screen/Screen';
import { DurationText } from './DurationText';
import { GpsPill } from './GpsPill';
import { LiveControls } from './LiveControls';
import { LiveHeartRateCard } from './LiveHeartRateCard';
import { LiveRoute } from './LiveRoute';
import { useWorkoutFormat } from './useWorkoutFormat';
import { useElapsedSec, useWorkoutState } from './useWorkoutState';
import { ZonesCard } from './ZonesCard';

function LiveTimer(): ReactElement {
  const isPaused = useWorkoutState(({ status }) => status !== 'recording');
  return <DurationText durationSec={useElapsedSec()} isPaused={isPaused} />;
}

function StatusPill(): ReactElement {
  const { t } = useTranslation();
  const status = useWorkoutState((state) => state.status);
  if (status === 'idle' || status === 'recording') return <GpsPill />;
  return <Pill icon="pause" iconColor={colors.accent} label={t(`workout.status.${status}`)} />;
}

function LiveTotals(): ReactElement | null {
  const { getMainStats } = useWorkoutFormat();
  const workout = useWorkoutState(({ snapshot }) => snapshot?.workout);
  if (!workout) return null;
  return (
    <>
      <StatRow stats={getMainStats(workout)} isLive />
      {isOutdoorType(workout.type) ? (
        <LiveRoute type={workout.type} />
      ) : (
        <ZonesCard workout={workout} />
      )}
    </>
  );
}

export function LiveWorkoutScreen(): ReactElement {
  const { t } = useTranslation();
  const type = useWorkoutState(({ snapshot }) => snapshot?.workout.type);
  if (!type) {
    return (
      <Screen sky="deepDay" title={t('workout.title')}>
        <Notice
          icon="stopwatch"
          title={t('workout.ended.title')}
          message={t('workout.ended.message')}
        />
      </Screen>
    );
  }

  return (
    <Screen
      sky="deepDay"
      title={t(`workout.types.${type}`)}
      headerAction={<StatusPill />}
      skyText={<LiveTimer />}
      footer={<LiveControls />}
    >
      <LiveHeartRateCard />
      <LiveTotals />
    </Screen>
  );
}
