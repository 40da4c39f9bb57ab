/** @file The first message: the summary of the night, and the way to the facts behind it. */

import type { ReactElement } from 'react';
import { XStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import type { Insight } from '../../../domain/insight/insight';
import { createReportId } from '../../../domain/insight/insightReport';
import type { InsightChat } from '../../../services/insight/insightChat';
import { useSleepClock } from '../../components/charts/useSleepClock';
import { IconText } from '../../components/IconText';
import { Pill } from '../../components/Pill';
import { useFormatter } from '../../hooks/useFormatter';
import { AnswerFooter } from './AnswerFooter';
import { AnswerText } from './AnswerText';
import { ReplyBubble } from './Bubbles';

type Props = { chat: InsightChat; insight: Insight; onOpenFacts: () => void };

export function SummaryBubble({
  chat: { night, reportIds },
  insight,
  onOpenFacts,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDateTitle } = useFormatter();
  const { formatTimeRange } = useSleepClock(night);
  const answer = {
    id: createReportId(night.id, insight.summaryId),
    text: insight.summary,
    source: insight.summarySource,
  };

  return (
    <ReplyBubble>
      <IconText icon="sparkles" iconColor={colors.accent}>
        {`${formatDateTitle(night.date, 'weekdayMonthDay')} · ${formatTimeRange(night)}`}
      </IconText>
      <AnswerText markdown={insight.summary} />
      <XStack>
        <Pill
          label={t('insight.facts.title')}
          icon="list"
          iconColor={colors.accent}
          onPress={onOpenFacts}
        />
      </XStack>
      <AnswerFooter answer={answer} reportIds={reportIds} />
    </ReplyBubble>
  );
}
