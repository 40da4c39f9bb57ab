/** @file The card that sums up last night. */

import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import { getMorningBriefQuery } from '../../../services/queries/sleepQueries';
import { formatMorningBriefLine, type MorningBrief } from '../../../services/sleep/morningBrief';
import { Card, CardHeader } from '../../components/Card';
import { HypnogramThumbnail } from '../../components/charts/Hypnogram';
import { Icon } from '../../components/Icon';
import { Quantity } from '../../components/Quantity';
import { QueryContent } from '../../components/QueryContent';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useNow';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { useReloadIndex } from './useReloadIndex';

const THUMBNAIL_HEIGHT = 46;
const MIN_THUMBNAIL_WIDTH = 72;

function BriefContent({ brief }: { brief: MorningBrief }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const today = useToday();
  const { fontScale } = useWindowDimensions();
  const { sleep, asleepMin } = brief;

  return (
    <Card
      onPress={() => navigation.navigate('Tabs', { screen: 'Sleep', params: { date: undefined } })}
    >
      <CardHeader
        icon="sunny"
        title={t('sleep.brief.title')}
        trailing={
          sleep.date !== today && (
            <Text variant="secondary">{formatter.formatRelativeDate(sleep.date)}</Text>
          )
        }
        accessory={<Icon name="chevron-forward" color={colors.textSecondary} />}
      />
      <XStack alignItems="center" flexWrap="wrap" columnGap={18} rowGap={10}>
        <YStack>
          <Quantity value={formatter.formatNumber(sleep.score)} />
          <Text variant="caption">{t('sleep.score')}</Text>
        </YStack>
        <YStack>
          <Quantity value={formatter.formatDuration(asleepMin)} />
          <Text variant="caption">{t('sleep.brief.totalSleep')}</Text>
        </YStack>
        <YStack flexGrow={1} width={MIN_THUMBNAIL_WIDTH * fontScale}>
          <HypnogramThumbnail sleep={sleep} height={THUMBNAIL_HEIGHT} />
        </YStack>
      </XStack>
      <Text variant="secondary">{formatMorningBriefLine(brief, t, formatter)}</Text>
    </Card>
  );
}

/** Renders nothing when no main sleep ended within the last 24 hours. */
export function MorningBriefCard(): ReactElement {
  const query = useStoreQuery(getMorningBriefQuery(), [useReloadIndex()]);
  return (
    <QueryContent query={query}>{(brief) => brief && <BriefContent brief={brief} />}</QueryContent>
  );
}
