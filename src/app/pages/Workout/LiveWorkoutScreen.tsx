/** @file The workout in progress. Leaving this screen does not stop it. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isOutdoorType } from '../../../domain/workout/workout';
import { StatRow } from '../../components/Quantity';
import { Screen } from '../../components/screen/Screen';
import { DurationHero } from './DurationHero';
import { LiveControls } from './LiveControls';
import { LiveHeartRateCard } from './LiveHeartRateCard';
import { GpsPill, LiveRoute } from './LiveRoute';
import { useWorkoutFormat } from './useWorkoutFormat';
import { useElapsedSec, useWorkoutState } from './useWorkoutState';
import { ZonesCard } from './ZonesCard';

function LiveTimer(): ReactElement | null {
  const { t } = useTranslation();
  const status = useWorkoutState((state) => state.status);
  const durationSec = useElapsedSec();
  if (status === 'idle') return null;
  const isRecording = status === 'recording';
  return (
    <DurationHero
      durationSec={durationSec}
      icon={isRecording ? 'stopwatch' : 'pause'}
      caption={t(`workout.status.${status}`)}
      isMuted={!isRecording}
    />
  );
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
  if (!type) return <Screen sky="day" title={t('workout.title')} />;

  return (
    <Screen
      sky="day"
      title={t(`workout.types.${type}`)}
      headerAction={<GpsPill />}
      hero={<LiveTimer />}
      footer={<LiveControls />}
    >
      <LiveHeartRateCard />
      <LiveTotals />
    </Screen>
  );
}
