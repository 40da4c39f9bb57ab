/** @file The toggle of one type of data, with the next step when its permission is missing. */

import type { ReactElement } from 'react';
import { XStack, YStack } from '@tamagui/stacks';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { colors, stageColors } from '../../../config/tokens';
import { isExportType, type HealthDataType } from '../../../domain/healthStore/dataTypes';
import { getTypeStatus } from '../../../domain/healthStore/syncSettings';
import { getLocalDate } from '../../../domain/time/timeZone';
import type { SyncOverview } from '../../../services/healthStore/syncOverview';
import type { IconName } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { ToggleRow } from '../../components/ToggleRow';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useUserServices } from '../../context/ServicesContext';
import { useFormatter } from '../../hooks/useFormatter';
import { useTimeZone } from '../../hooks/useNow';
import { useHealthStoreName, useOpenHealthStore } from './useHealthStore';

const TYPE_ICONS: Record<HealthDataType, { icon: IconName; iconColor: string }> = {
  steps: { icon: 'footsteps-outline', iconColor: colors.accent },
  distance: { icon: 'navigate-outline', iconColor: colors.hrv },
  calories: { icon: 'flame-outline', iconColor: colors.temperature },
  hr: { icon: 'pulse-outline', iconColor: colors.heartRate },
  restingHr: { icon: 'heart-outline', iconColor: colors.heartRate },
  spo2: { icon: 'water-outline', iconColor: colors.spo2 },
  sleep: { icon: 'moon-outline', iconColor: stageColors.light },
  workouts: { icon: 'barbell-outline', iconColor: colors.positive },
  height: { icon: 'body-outline', iconColor: colors.breathing },
  weight: { icon: 'scale-outline', iconColor: colors.breathing },
  period: { icon: 'calendar-outline', iconColor: colors.cycle },
};

/** Mutations of one scope run in sequence, because the system shows one permission dialog at a time. */
const MUTATION_SCOPE = { id: 'healthStoreType' };

type Props = { type: HealthDataType; overview: SyncOverview };

export function TypeToggle({ type, overview }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { healthStore } = useUserServices();
  const timeZone = useTimeZone();
  const store = useHealthStoreName();
  const openHealthStore = useOpenHealthStore();
  const status = getTypeStatus(overview, type);
  const { mutate: setEnabled } = useMutation({
    scope: MUTATION_SCOPE,
    mutationFn: (isEnabled: boolean) =>
      isEnabled ? healthStore.enableType(type) : healthStore.disableType(type),
  });

  const permissionText =
    status === 'denied' || status === 'revoked'
      ? t(`healthStore.permission.${status}`, { store })
      : null;
  useAnnouncement(permissionText);

  function getHint(): string | undefined {
    if (status === 'unrequested') return t('healthStore.permission.unrequested');
    if (isExportType(type)) return undefined;
    if (type === 'period') return t('healthStore.hints.period');
    const importedTs = overview.bodyImports[type];
    if (status !== 'granted' || importedTs === undefined) return t('healthStore.hints.body');
    if (importedTs === null) return t('healthStore.hints.bodyMissing');
    const date = formatDate(getLocalDate(importedTs, timeZone), 'full');
    return t('healthStore.hints.bodyImported', { date });
  }

  return (
    <>
      <ToggleRow
        {...TYPE_ICONS[type]}
        title={t(`healthStore.types.${type}`)}
        subtitle={getHint()}
        value={status === 'granted'}
        onChange={setEnabled}
      />
      {permissionText !== null && (
        <YStack gap={4} paddingBottom={8}>
          <Text role="alert" variant="secondary" color={colors.warning}>
            {permissionText}
          </Text>
          <XStack flexWrap="wrap" columnGap={8}>
            <Pill
              label={t('healthStore.open', { store })}
              icon="open-outline"
              onPress={openHealthStore}
            />
            <Pill label={t('healthStore.permission.keepOff')} onPress={() => setEnabled(false)} />
          </XStack>
        </YStack>
      )}
    </>
  );
}
