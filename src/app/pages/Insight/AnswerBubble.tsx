/** @file An answer, with the night's hypnogram when it is about stages or awakenings. */

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import type { AnswerMessage } from '../../../domain/insight/insight';
import { createReportId } from '../../../domain/insight/insightReport';
import type { Topic } from '../../../domain/insight/topic';
import type { InsightChat } from '../../../services/insight/insightChat';
import { CardHeader } from '../../components/Card';
import { HypnogramThumbnail } from '../../components/charts/Hypnogram';
import { useSleepClock } from '../../components/charts/useSleepClock';
import { AnswerFooter } from './AnswerFooter';
import { AnswerText } from './AnswerText';
import { ReplyBubble } from './Bubbles';

const HYPNOGRAM_TOPICS: readonly Topic[] = ['deep', 'rem', 'stages', 'awakenings'];
const HYPNOGRAM_HEIGHT = 60;

function NightHypnogram({ night }: Pick<InsightChat, 'night'>): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useSleepClock(night);
  return (
    <View
      accessible
      role="img"
      aria-label={t('sleep.stages.summary', {
        start: formatTime(night.start),
        end: formatTime(night.end),
      })}
    >
      <HypnogramThumbnail sleep={night} height={HYPNOGRAM_HEIGHT} />
    </View>
  );
}

type Props = { chat: InsightChat; message: AnswerMessage };

export function AnswerBubble({ chat: { night, reportIds }, message }: Props): ReactElement {
  const { t } = useTranslation();
  const { requestId, text, source, topic } = message;
  return (
    <ReplyBubble>
      {topic === 'emergency' && (
        <CardHeader icon="call" iconColor={colors.error} title={t('insight.emergency.heading')} />
      )}
      <AnswerText markdown={text} />
      {HYPNOGRAM_TOPICS.includes(topic) && <NightHypnogram night={night} />}
      <AnswerFooter
        answer={{ id: createReportId(night.id, requestId), text, source }}
        reportIds={reportIds}
      />
    </ReplyBubble>
  );
}
