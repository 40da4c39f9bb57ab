/** @file The cards of a week that has readings. */

import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';

import { colors } from '../../../config/tokens';
import type { WeeklyReport } from '../../../domain/reports/weeklyReport';
import type { ScoredSleep } from '../../../domain/sleep/resolveSleeps';
import { Headline, SectionTitle } from '../../components/Headline';
import { ListGroup, ListRow } from '../../components/ListRow';
import { ComparisonCard } from './ComparisonCard';
import { ComparisonNote } from './ComparisonNote';
import { SuggestionCard } from './SuggestionCard';
import { useFormatContext } from './useFormatContext';

const NIGHT_ICONS = {
  bestNight: { icon: 'star', iconColor: colors.accent },
  worstNight: { icon: 'cloudy-night', iconColor: colors.textSecondary },
} as const;

type Props = { report: WeeklyReport };
type NightRowProps = { kind: keyof typeof NIGHT_ICONS; sleep: ScoredSleep };

function NightRow({ kind, sleep: { date, score } }: NightRowProps): ReactElement {
  const { t, formatter } = useFormatContext();
  const navigation = useNavigation();
  return (
    <ListRow
      {...NIGHT_ICONS[kind]}
      title={t(`reports.weekly.${kind}`)}
      subtitle={t('reports.weekly.nightSummary', {
        weekday: formatter.formatDateTitle(date, 'weekday'),
        score,
      })}
      onPress={() =>
        navigation.navigate('Tabs', { screen: 'Sleep', params: { date } }, { pop: true })
      }
    />
  );
}

function WeeklyHeadline({ report }: Props): ReactElement {
  const { t, formatter } = useFormatContext();
  const { values, average } = report.comparisons.timeAsleep.after;
  const title = report.isInProgress
    ? t('reports.weekly.inProgress')
    : t(`reports.weekly.trends.${report.recoveryTrend}`);
  const sleepSummary = t('reports.weekly.summary', {
    count: values.length,
    duration: formatter.formatDuration(average),
  });
  return (
    <Headline
      title={title}
      message={average === null ? t('reports.weekly.noSleep') : sleepSummary}
    />
  );
}

export function WeeklyContent({ report }: Props): ReactElement {
  const { t } = useFormatContext();
  const { comparisons, extremeNights, goals } = report;
  const labels = { before: t('reports.weekly.before'), after: t('reports.weekly.after') };

  return (
    <>
      <WeeklyHeadline report={report} />
      <SuggestionCard suggestion={report.suggestion} />
      <ComparisonNote comparisons={Object.values(comparisons)} />
      <ComparisonCard labels={labels} comparison={comparisons.recovery} />

      <SectionTitle title={t('common.tabs.sleep')} />
      <ComparisonCard labels={labels} comparison={comparisons.timeAsleep} goal={goals.sleepMin} />
      {extremeNights && (
        <ListGroup>
          <NightRow kind="bestNight" sleep={extremeNights.best} />
          <NightRow kind="worstNight" sleep={extremeNights.worst} />
        </ListGroup>
      )}
      <ComparisonCard labels={labels} comparison={comparisons.sleepScore} />

      <SectionTitle title={t('common.tabs.heart')} />
      <ComparisonCard labels={labels} comparison={comparisons.restingHr} />
      <ComparisonCard labels={labels} comparison={comparisons.hrv} />

      <SectionTitle title={t('common.tabs.activity')} />
      <ComparisonCard labels={labels} comparison={comparisons.steps} goal={goals.steps} />
    </>
  );
}
