/** @file The sentence under the steps dial. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Headline } from '../../components/Headline';
import { useFormatter } from '../../hooks/useFormatter';
import { useTodayActivity } from '../Today/useTodayActivity';

export function StepsHeadline(): ReactElement | null {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const activity = useTodayActivity();
  if (!activity) return null;
  const { totals, goals } = activity;
  if (totals.steps === null) return <Headline title={t('activity.headline.empty')} />;
  if (totals.steps >= goals.steps) return <Headline title={t('activity.headline.reached')} />;

  const count = goals.steps - totals.steps;
  return (
    <Headline title={t('activity.headline.remaining', { count, steps: formatNumber(count) })} />
  );
}
