/** @file A 30-second measurement of heart rate or blood oxygen. */

import { useState, type ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { sizes } from '../../../config/tokens';
import { SPOT_CHECK_TYPES, type SpotCheckType } from '../../../domain/spotCheck/spotCheck';
import type { SpotCheckSession } from '../../../services/spotCheck/spotCheckSession';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Screen } from '../../components/screen/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { MetricInfoButton } from '../Metrics/MetricInfoButton';
import { SpotCheckDial } from './SpotCheckDial';
import { SpotCheckHeadline } from './SpotCheckHeadline';
import { SPOT_CHECK_METRICS } from './spotCheckMetrics';
import { useSpotCheckSession } from './useSpotCheckSession';

type SpotCheckActionsProps = { type: SpotCheckType; session: SpotCheckSession };

function SpotCheckActions({ type, session }: SpotCheckActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = useStore(session.state);
  const startMeasurement = (): void => void session.measure(type);

  switch (state.status) {
    case 'idle':
      return <Button label={t('heart.spotCheck.start')} onPress={startMeasurement} />;
    case 'connecting':
    case 'measuring':
      return <Button variant="secondary" label={t('common.cancel')} onPress={session.cancel} />;
    case 'failed':
      return <Button label={t('common.tryAgain')} onPress={startMeasurement} />;
    case 'complete':
      return (
        <ButtonRow>
          <Button
            variant="secondary"
            label={t(state.isSaved ? 'heart.spotCheck.measureAgain' : 'heart.spotCheck.saveAgain')}
            onPress={state.isSaved ? startMeasurement : () => void session.retrySave()}
          />
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        </ButtonRow>
      );
  }
}

export function SpotCheckScreen(): ReactElement {
  const { t } = useTranslation();
  const [type, setType] = useState<SpotCheckType>('hr');
  const session = useSpotCheckSession();
  const state = useStore(session.state);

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
          <SpotCheckDial type={type} state={state} />
        </>
      }
      footer={
        <>
          <Text variant="caption" textAlign="center">
            {t('heart.spotCheck.disclaimer')}
          </Text>
          <SpotCheckActions type={type} session={session} />
        </>
      }
    >
      <YStack
        paddingTop={sizes.cardGap}
        aria-live={state.status === 'measuring' ? 'off' : 'polite'}
      >
        <SpotCheckHeadline type={type} state={state} />
      </YStack>
    </Screen>
  );
}
