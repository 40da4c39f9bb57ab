/** @file The suggested bedtime, sleep debt and regularity of the last two weeks. */

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { stageColors } from '../../../config/tokens';
import { MIN_BASELINE_DAY_COUNT } from '../../../domain/baseline/baseline';
import { getRegularityBand } from '../../../domain/sleep/sleepHabits';
import { getSleepRoutineQuery } from '../../../services/queries/sleepQueries';
import type { SleepRoutine } from '../../../services/sleep/sleepHistory';
import { Card, CardHeader } from '../../components/Card';
import { SectionTitle } from '../../components/Headline';
import type { IconName } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Quantity } from '../../components/Quantity';
import { QueryContent } from '../../components/QueryContent';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useNow';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { ScheduleChart } from './ScheduleChart';

type HabitCardProps = {
  icon: IconName;
  title: string;
  value: string;
  message: string;
  children?: ReactNode;
};

function HabitCard({ icon, title, value, message, children }: HabitCardProps): ReactElement {
  return (
    <Card style={{ gap: 8 }}>
      <CardHeader
        icon={icon}
        iconColor={stageColors.light}
        title={title}
        trailing={<Quantity value={value} />}
      />
      {children}
      <Text variant="secondary">{message}</Text>
    </Card>
  );
}

function RoutineCards({ range, goalMin, nightCount, habits }: SleepRoutine): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatMinuteOfDay } = useFormatter();
  if (!habits) {
    return (
      <Notice
        icon="hourglass-outline"
        iconColor={stageColors.light}
        title={t('sleep.routine.learningTitle')}
        message={t('sleep.routine.learning', { count: MIN_BASELINE_DAY_COUNT - nightCount })}
      />
    );
  }

  const goal = formatDuration(goalMin);
  const wake = formatMinuteOfDay(habits.usualWakeMinute);
  const hasDebt = habits.debtMin > 0;
  return (
    <>
      <HabitCard
        icon="bed"
        title={t('sleep.routine.bedtime')}
        value={formatMinuteOfDay(habits.suggestedBedtimeMinute)}
        message={t('sleep.routine.bedtimeMessage', { goal, wake })}
      />
      <HabitCard
        icon="hourglass"
        title={t('sleep.routine.debt')}
        value={hasDebt ? formatDuration(habits.debtMin) : t('sleep.routine.noDebt')}
        message={t(hasDebt ? 'sleep.routine.debtMessage' : 'sleep.routine.noDebtMessage', {
          goal,
          nightCount,
        })}
      />
      <HabitCard
        icon="repeat"
        title={t('sleep.routine.regularity')}
        value={t(`sleep.routine.regularityBands.${getRegularityBand(habits.variationMin)}`)}
        message={t('sleep.routine.regularityMessage', {
          onset: formatMinuteOfDay(habits.usualOnsetMinute),
          wake,
          variation: formatDuration(habits.variationMin),
        })}
      >
        <ScheduleChart habits={habits} range={range} />
      </HabitCard>
    </>
  );
}

export function RoutineSection(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const query = useStoreQuery(getSleepRoutineQuery(today));
  return (
    <>
      <SectionTitle title={t('sleep.routine.title')} />
      <QueryContent query={query}>{(routine) => <RoutineCards {...routine} />}</QueryContent>
    </>
  );
}
