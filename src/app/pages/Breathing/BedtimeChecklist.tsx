/** @file What a night of monitoring needs, with the live state of each item that the app can check. */

import type { ReactElement } from 'react';
import { View } from 'react-native';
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
import { Text } from '../../components/Text';
import { useUserServices } from '../../context/ServicesContext';
import { useFormatter } from '../../hooks/useFormatter';
import { KeepConnectedRow } from '../Reminders/KeepConnectedRow';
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

  function getLevel(): 'unknown' | 'recording' | 'enough' | 'low' {
    if (percent === null) return 'unknown';
    if (isNightOpen && percent > BATTERY_RESERVE_PCT) return 'recording';
    return percent >= RECOMMENDED_BATTERY_PCT ? 'enough' : 'low';
  }

  const level = getLevel();
  return (
    <ListRow
      icon="battery-charging"
      iconColor={colors.positive}
      title={t('breathing.checklist.charge.title')}
      subtitle={t(`breathing.checklist.charge.${level}`, {
        level: formatPercent(percent),
        target: formatPercent(RECOMMENDED_BATTERY_PCT),
        reserve: formatPercent(BATTERY_RESERVE_PCT),
      })}
      trailing={level !== 'unknown' && <ReadinessMark isReady={level !== 'low'} />}
    />
  );
}

/** Without its foreground service, Android can end the app during the night. */
function ForegroundServiceWarning(): ReactElement | null {
  const { t } = useTranslation();
  const { background, platform } = useUserServices();
  const { keepsRingConnected } = useStore(background.state);
  if (!platform.foregroundService || keepsRingConnected) return null;
  return (
    <Text variant="secondary" color={colors.warning} paddingHorizontal={4}>
      {t('breathing.checklist.connection.warning', { setting: t('reminders.connection.title') })}
    </Text>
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
        <KeepConnectedRow
          fallback={
            <ListRow
              icon="bluetooth"
              iconColor={colors.spo2}
              title={t('breathing.checklist.connection.title')}
              subtitle={t('breathing.checklist.connection.message')}
            />
          }
        />
      </ListGroup>
      <ForegroundServiceWarning />
    </>
  );
}
