/** @file The sentence that leads the Cycle screen, and the numbers behind it. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CycleOverview } from '../../../services/cycle/cycleReader';
import { MISSING_VALUE } from '../../../services/language/formatter';
import { Headline } from '../../components/Headline';
import { StatRow } from '../../components/Quantity';
import { useFormatter } from '../../hooks/useFormatter';

type Props = { overview: CycleOverview };

export function CycleHeadline({ overview: { current, statistics } }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  if (!current)
    return <Headline title={t('cycle.empty.title')} message={t('cycle.empty.message')} />;

  const { status, startDate, cycleDay, prediction, daysUntilPeriod } = current;
  if (status === 'outdated') {
    return (
      <Headline
        title={t('cycle.headline.outdated')}
        message={t('cycle.headline.outdatedMessage', { date: formatDate(startDate, 'full') })}
      />
    );
  }

  const range = {
    from: formatDate(prediction.range.from, 'monthDay'),
    to: formatDate(prediction.range.to, 'monthDay'),
  };
  const headlines = {
    period: {
      title: t('cycle.headline.period', { day: cycleDay }),
      message: t('cycle.headline.nextRange', range),
    },
    upcoming: {
      title: t('cycle.headline.upcoming', { count: daysUntilPeriod }),
      message: t('cycle.headline.range', range),
    },
    due: { title: t('cycle.headline.due'), message: t('cycle.headline.range', range) },
    late: {
      title: t('cycle.headline.late', { count: -daysUntilPeriod }),
      message: t('cycle.headline.lateMessage'),
    },
  };
  const usualLength = statistics
    ? t('common.dayCount', { count: statistics.medianLengthDays })
    : MISSING_VALUE;

  return (
    <>
      <Headline {...headlines[status]} />
      <StatRow
        stats={[
          { label: t('cycle.stats.currentCycle'), value: t('cycle.stats.day', { day: cycleDay }) },
          { label: t('cycle.stats.predictedDate'), value: formatDate(prediction.date, 'monthDay') },
          { label: t('cycle.stats.usualCycle'), value: usualLength },
        ]}
      />
    </>
  );
}
