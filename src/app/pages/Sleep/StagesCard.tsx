/** @file The hypnogram of a sleep with the total of each stage. */

import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { radii, stageColors, typography } from '../../../config/tokens';
import {
  SLEEP_STAGES,
  type SleepRecord,
  type SleepStage,
} from '../../../domain/sleep/sleepSession';
import { getSleepStatistics } from '../../../domain/sleep/sleepStatistics';
import { getDurationMin } from '../../../domain/time/ranges';
import { Card, CardHeader } from '../../components/Card';
import { estimateLabelWidth } from '../../components/charts/chartGeometry';
import { Hypnogram } from '../../components/charts/Hypnogram';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';
import { MetricInfoButton } from '../Metrics/MetricInfoButton';

/** The totals wrap in pairs, so that a narrow card shows a grid of two by two. */
const STAGE_PAIRS = [SLEEP_STAGES.slice(0, 2), SLEEP_STAGES.slice(2)];
const LABEL_TO_CAPTION_RATIO = typography.label.fontSize / typography.caption.fontSize;

type StageTotalProps = { stage: SleepStage; totalMin: number; textWidth: number };

function StageTotal({ stage, totalMin, textWidth }: StageTotalProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  return (
    <View accessible style={{ flexDirection: 'row', flexGrow: 1, gap: 7 }}>
      <YStack width={3} borderRadius={radii.round} backgroundColor={stageColors[stage]} />
      <YStack minWidth={textWidth}>
        <Text variant="caption">{t(`common.stages.${stage}`)}</Text>
        <Text variant="label">{formatDuration(totalMin)}</Text>
      </YStack>
    </View>
  );
}

type Props = { sleep: SleepRecord };

export function StagesCard({ sleep }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const { stageMin, stagedMin } = getSleepStatistics(sleep.stages);
  const unstagedMin = getDurationMin(sleep) - stagedMin;
  // A common width aligns the columns of the grid.
  const captionWidths = SLEEP_STAGES.map((stage) =>
    estimateLabelWidth(formatDuration(stageMin[stage])),
  );
  const textWidth = Math.max(...captionWidths) * LABEL_TO_CAPTION_RATIO * fontScale;

  return (
    <Card>
      <CardHeader
        title={t('sleep.stages.title')}
        accessory={<MetricInfoButton metric="sleepStages" />}
      />
      <Hypnogram sleep={sleep} />
      <XStack flexWrap="wrap" columnGap={6} rowGap={10}>
        {STAGE_PAIRS.map((stages) => (
          <XStack
            key={stages.join()}
            flexGrow={1}
            flexWrap="wrap"
            maxWidth="100%"
            columnGap={6}
            rowGap={10}
          >
            {stages.map((stage) => (
              <StageTotal
                key={stage}
                stage={stage}
                totalMin={stageMin[stage]}
                textWidth={textWidth}
              />
            ))}
          </XStack>
        ))}
      </XStack>
      {unstagedMin >= 1 && (
        <Text variant="caption">
          {t('sleep.stages.unstaged', { duration: formatDuration(unstagedMin) })}
        </Text>
      )}
    </Card>
  );
}
