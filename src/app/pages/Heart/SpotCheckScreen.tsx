/** @file A 30-second measurement of heart rate or blood oxygen. */

import { useState, type ReactElement } from 'react';
import { YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { MAX_COMPACT_FONT_SCALE, sizes } from '../../../config/tokens';
import { SPOT_CHECK_TYPES, type SpotCheckType } from '../../../domain/spotCheck/spotCheck';
import { Screen } from '../../components/screen/Screen';
import { ScreenWakeLock } from '../../components/ScreenWakeLock';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { MetricInfoButton } from '../Metrics/MetricInfoButton';
import { useIsMetricSupported } from '../Metrics/useIsMetricSupported';
import { PreviousSpotCheck } from './PreviousSpotCheck';
import { SpotCheckActions } from './SpotCheckActions';
import { SpotCheckDial } from './SpotCheckDial';
import { SpotCheckHeadline } from './SpotCheckHeadline';
import { SPOT_CHECK_METRICS } from './spotCheckMetrics';
import { useSpotCheckSession } from './useSpotCheckSession';

export function SpotCheckScreen(): ReactElement {
  const { t } = useTranslation();
  const [type, setType] = useState<SpotCheckType>('hr');
  const session = useSpotCheckSession();
  const state = useStore(session.state);
  const isSpo2Supported = useIsMetricSupported('spo2');
  const isRunning = state.status === 'connecting' || state.status === 'measuring';

  function selectType(nextType: SpotCheckType): void {
    if (nextType === type) return;
    session.cancel();
    setType(nextType);
  }

  return (
    <Screen
      title={t('heart.spotCheck.title')}
      sky="dusk"
      headerAction={<MetricInfoButton metric={SPOT_CHECK_METRICS[type]} />}
      hero={
        <>
          {isSpo2Supported && (
            <YStack alignSelf="stretch" marginTop={-sizes.cardPadding}>
              <SegmentedControl
                label={t('heart.spotCheck.typeLabel')}
                options={SPOT_CHECK_TYPES.map((value) => ({
                  value,
                  label: t(`heart.spotCheck.types.${value}`),
                }))}
                value={type}
                onChange={selectType}
              />
            </YStack>
          )}
          <SpotCheckDial type={type} state={state} />
        </>
      }
      footer={
        <>
          <Text variant="caption" textAlign="center" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {t('heart.spotCheck.disclaimer')}
          </Text>
          <SpotCheckActions type={type} session={session} />
        </>
      }
    >
      {isRunning && <ScreenWakeLock />}
      <YStack paddingTop={sizes.cardGap}>
        <SpotCheckHeadline type={type} state={state} />
      </YStack>
      {state.status === 'idle' && <PreviousSpotCheck type={type} />}
      {state.status === 'complete' && (
        <PreviousSpotCheck type={type} excludedId={state.result.id} />
      )}
    </Screen>
  );
}
