/** @file The recovery score with its contributions and its trend. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/screen/Screen';
import { MetricInfoRow } from '../Metrics/MetricInfoButton';
import { MetricTrendSection } from '../Metrics/MetricTrendSection';
import { useRingRefresh } from '../Ring/useRing';
import { ContributionsCard } from './ContributionsCard';
import { RecoveryDial } from './RecoveryDial';
import { RecoveryHeadline } from './RecoveryHeadline';
import { useReadiness } from './useReadiness';

export function RecoveryScreen(): ReactElement {
  const { t } = useTranslation();
  const readiness = useReadiness();
  const refresh = useRingRefresh();
  return (
    <Screen
      title={t('metrics.recovery.name')}
      refresh={refresh}
      hero={<RecoveryDial state={readiness.data?.recoveryState} />}
    >
      <QueryContent query={readiness}>
        {({ recoveryState }) => (
          <>
            <RecoveryHeadline state={recoveryState} />
            {recoveryState.status === 'ready' && (
              <ContributionsCard recovery={recoveryState.recovery} />
            )}
          </>
        )}
      </QueryContent>
      <MetricTrendSection metric="recovery" />
      <MetricInfoRow metric="recovery" />
    </Screen>
  );
}
