/** @file The card on Today that sums up last night. */

import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import { MS_PER_HOUR } from '../../../domain/time/units';
import { getMorningBriefQuery } from '../../../services/queries/sleepQueries';
import { formatMorningBriefLine, type MorningBrief } from '../../../services/sleep/morningBrief';
import { Card, CardHeader } from '../../components/Card';
import { HypnogramThumbnail } from '../../components/charts/Hypnogram';
import { Icon } from '../../components/Icon';
import { Quantity } from '../../components/Quantity';
import { QueryContent } from '../../components/QueryContent';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';
import { useIntervalIndex, useToday } from '../../hooks/useNow';
import { useStoreQuery } from '../../hooks/useStoreQuery';

const THUMBNAIL_HEIGHT = 46;
const MIN_THUMBNAIL_WIDTH = 72;

function BriefContent({ brief }: { brief: MorningBrief }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const today = useToday();
  const [thumbnailWidth, setThumbnailWidth] = useState(MIN_THUMBNAIL_WIDTH);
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
        <View
          onLayout={({ nativeEvent: { layout } }) =>
            layout.width > 0 && setThumbnailWidth(layout.width)
          }
          style={{ flexGrow: 1, width: MIN_THUMBNAIL_WIDTH }}
        >
          <HypnogramThumbnail sleep={sleep} width={thumbnailWidth} height={THUMBNAIL_HEIGHT} />
        </View>
      </XStack>
      <Text variant="secondary">{formatMorningBriefLine(brief, t, formatter)}</Text>
    </Card>
  );
}

/** Renders nothing when no main sleep ended within the last 24 hours. */
export function MorningBriefCard(): ReactElement {
  const hourIndex = useIntervalIndex(MS_PER_HOUR);
  const query = useStoreQuery(getMorningBriefQuery(), [hourIndex]);
  return (
    <QueryContent query={query}>{(brief) => brief && <BriefContent brief={brief} />}</QueryContent>
  );
}
