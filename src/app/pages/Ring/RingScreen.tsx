/** @file The paired ring: battery, connection, firmware, sync, find and unpair. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import { Button } from '../../components/Button';
import { Dial } from '../../components/Dial';
import { Headline } from '../../components/Headline';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { useFormatter } from '../../hooks/useFormatter';
import { BatteryForecastCard } from '../Battery/BatteryForecastCard';
import { ImportChoiceCard } from './ImportChoiceCard';
import { PairingInvitation } from './PairingInvitation';
import { RingDetails } from './RingDetails';
import { formatLogTypes, getRingColor } from './ringStatus';
import { SyncProblemNotice } from './SyncProblemNotice';
import { UnpairButton } from './UnpairButton';
import { useRingRefresh, useRingState } from './useRing';
import { useSyncStatusText } from './useSyncStatusText';

export function RingScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const statusText = useSyncStatusText();
  const { isRefreshing, onRefresh } = useRingRefresh();
  const state = useRingState((ringState) => ringState);
  const { ring, connection, connectionProblem, battery, syncProgress, disabledLogTypes } = state;

  if (!ring) {
    return (
      <Screen hasBrandRing title={t('ring.title')}>
        <PairingInvitation />
      </Screen>
    );
  }

  const connectedLabel = t(battery?.isCharging ? 'ring.charging' : 'ring.battery');
  return (
    <Screen
      title={t('ring.title')}
      hero={
        <Dial
          value={formatPercent(battery?.percent ?? null)}
          label={connection === 'connected' ? connectedLabel : t('ring.lastBattery')}
          progress={(battery?.percent ?? 0) / 100}
          color={getRingColor(state)}
        />
      }
    >
      <Headline title={ring.name} message={statusText} />
      <Button
        label={t('ring.sync.now')}
        icon="sync"
        isBusy={isRefreshing || syncProgress !== null}
        onPress={onRefresh}
      />
      {connection === 'disconnected' && !connectionProblem && (
        <Notice
          icon="bluetooth"
          iconColor={colors.warning}
          title={t('ring.outOfRange.title')}
          message={t('ring.outOfRange.message')}
        />
      )}
      <SyncProblemNotice />
      {disabledLogTypes.length > 0 && (
        <Notice
          icon="pulse-outline"
          iconColor={colors.warning}
          title={t('ring.measurementsOff.title')}
          message={t('ring.measurementsOff.message', { logs: formatLogTypes(disabledLogTypes, t) })}
        />
      )}
      <ImportChoiceCard />
      <BatteryForecastCard />
      <RingDetails firmware={ring.firmware} isConnected={connection === 'connected'} />
      <UnpairButton />
    </Screen>
  );
}
