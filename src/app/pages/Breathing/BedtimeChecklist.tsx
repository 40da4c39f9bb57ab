/** @file What a night of monitoring needs, with the live state of each item that the app can check. */

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { colors } from '../../../config/tokens';
import {
  BATTERY_RESERVE_PCT,
  RECOMMENDED_BATTERY_PCT,
} from '../../../domain/breathing/batteryBudget';
import { SectionTitle } from '../../components/Headline';
import { Icon } from '../../components/Icon';
import { ListGroup, ListRow } from '../../components/ListRow';
import { ToggleRow } from '../../components/ToggleRow';
import { useUserServices } from '../../context/ServicesContext';
import { useFormatter } from '../../hooks/useFormatter';
import { useRingState } from '../Ring/useRing';

type Props = { isNightOpen: boolean };

function ReadinessMark({ isReady }: { isReady: boolean }): ReactElement {
  const { t } = useTranslation();
  const label = t(isReady ? 'breathing.checklist.ready' : 'breathing.checklist.notReady');
  return (
    <View accessible role="img" aria-label={label}>
      <Icon
        name={isReady ? 'checkmark-circle' : 'alert-circle'}
        color={isReady ? colors.positive : colors.warning}
        size={24}
      />
    </View>
  );
}

function ChargeRow({ isNightOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const percent = useRingState(({ battery }) => battery?.percent ?? null);

  function getChargeStatus(): 'unknown' | 'recording' | 'enough' | 'low' {
    if (percent === null) return 'unknown';
    if (isNightOpen && percent > BATTERY_RESERVE_PCT) return 'recording';
    return percent >= RECOMMENDED_BATTERY_PCT ? 'enough' : 'low';
  }

  const status = getChargeStatus();
  return (
    <ListRow
      icon="battery-charging"
      iconColor={colors.positive}
      title={t('breathing.checklist.charge.title')}
      subtitle={t(`breathing.checklist.charge.${status}`, {
        level: formatPercent(percent),
        target: formatPercent(RECOMMENDED_BATTERY_PCT),
        reserve: formatPercent(BATTERY_RESERVE_PCT),
      })}
      trailing={status !== 'unknown' && <ReadinessMark isReady={status !== 'low'} />}
    />
  );
}

/** On Android it switches the foreground service, without which the app can be ended overnight. */
function ConnectionRow(): ReactElement {
  const { t } = useTranslation();
  const { background, platform } = useUserServices();
  const { keepsRingConnected } = useStore(background.state);
  const setting = useMutation({ mutationFn: background.setKeepsRingConnected });
  const row = {
    icon: 'bluetooth',
    iconColor: colors.spo2,
    title: t('reminders.connection.title'),
  } as const;
  if (!platform.foregroundService)
    return <ListRow {...row} subtitle={t('breathing.checklist.connection.message')} />;

  return (
    <ToggleRow
      {...row}
      subtitle={t(`breathing.checklist.connection.${keepsRingConnected ? 'on' : 'off'}`)}
      value={keepsRingConnected}
      onChange={setting.mutate}
    />
  );
}

export function BedtimeChecklist({ isNightOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const isConnected = useRingState(({ connection }) => connection === 'connected');
  return (
    <>
      <SectionTitle title={t('breathing.checklist.title')} />
      <ListGroup>
        <ChargeRow isNightOpen={isNightOpen} />
        <ListRow
          icon="phone-portrait-outline"
          iconColor={colors.breathing}
          title={t('breathing.checklist.phone.title')}
          subtitle={t(`breathing.checklist.phone.${isConnected ? 'connected' : 'disconnected'}`)}
          trailing={<ReadinessMark isReady={isConnected} />}
        />
        <ConnectionRow />
      </ListGroup>
    </>
  );
}
