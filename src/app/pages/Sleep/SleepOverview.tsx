/** @file The sentence and the key figures of a sleep. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Sleep } from '../../../domain/sleep/resolveSleeps';
import { getScoreBand } from '../../../domain/sleep/sleepScore';
import { getSleepStatistics } from '../../../domain/sleep/sleepStatistics';
import { getSleepOnset } from '../../../domain/sleep/sleepTiming';
import { formatMorningBriefLine, type MorningBrief } from '../../../services/sleep/morningBrief';
import { useSleepClock } from '../../components/charts/useSleepClock';
import { Headline } from '../../components/Headline';
import { StatRow, type Stat } from '../../components/Quantity';
import { useFormatter } from '../../hooks/useFormatter';

type Props = { sleep: Sleep; brief: MorningBrief | null };

export function SleepOverview({ sleep, brief }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatTime } = useSleepClock(sleep);
  const { asleepMin } = getSleepStatistics(sleep.stages);
  const isMainSleep = brief?.sleep.id === sleep.id;

  function listStats(): Stat[] {
    const asleep = { label: t('sleep.asleep'), value: formatter.formatDuration(asleepMin) };
    const onset = { label: t('sleep.fellAsleep'), value: formatTime(getSleepOnset(sleep)) };
    const wake = { label: t('sleep.wokeUp'), value: formatTime(sleep.end) };
    if (sleep.lowestHr === null) return [asleep, onset, wake];

    const lowestHr = {
      label: t('sleep.lowestHr'),
      value: formatter.formatNumber(sleep.lowestHr),
      unit: t('common.units.bpm'),
    };
    // The dial of a nap already shows the time asleep.
    return sleep.score === null ? [onset, wake, lowestHr] : [asleep, onset, lowestHr];
  }

  return (
    <>
      {sleep.score === null ? (
        <Headline title={t('sleep.napTitle')} message={t('sleep.napMessage')} />
      ) : (
        <Headline
          title={t(`sleep.bands.${getScoreBand(sleep.score)}`)}
          message={
            isMainSleep ? formatMorningBriefLine(brief, t, formatter) : t('sleep.otherMessage')
          }
        />
      )}
      <StatRow stats={listStats()} />
    </>
  );
}
