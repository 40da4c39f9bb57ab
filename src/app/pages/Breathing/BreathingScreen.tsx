/** @file Breathing monitoring: the introduction, the active study or the latest result. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BreathingOverview } from '../../../services/breathing/breathingOverview';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/screen/Screen';
import { useHasStorageConsent } from '../../hooks/useHasStorageConsent';
import { useRingRefresh } from '../Ring/useRing';
import { BreathingOptions } from './BreathingOptions';
import { RequirementNotices } from './RequirementNotices';
import { CancelStudyButton, MainActionButton } from './StudyButtons';
import { StudyDial } from './StudyDial';
import { StudyIntroduction } from './StudyIntroduction';
import { StudyProgress } from './StudyProgress';
import { StudyResult } from './StudyResult';
import { useBreathingOverview } from './useBreathingOverview';

function renderOverview(overview: BreathingOverview): ReactElement {
  const { study, support } = overview;
  return (
    <>
      {!study && <StudyIntroduction support={support} />}
      {study?.state === 'active' && <StudyProgress study={study} overview={overview} />}
      {study?.state === 'complete' && (
        <>
          <StudyResult study={study} />
          <RequirementNotices support={support} />
        </>
      )}
      {study?.state === 'active' && <CancelStudyButton />}
      <BreathingOptions overview={overview} />
    </>
  );
}

export function BreathingScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useBreathingOverview();
  const refresh = useRingRefresh();
  const hasConsent = useHasStorageConsent();
  const overview = query.data;
  const study = overview?.study;
  return (
    <Screen
      // Starting or cancelling a study resets the scroll offset.
      key={study?.id}
      title={t('breathing.title')}
      sky="night"
      hero={study && <StudyDial study={study} />}
      hasBrandRing={study === null}
      refresh={refresh}
      footer={hasConsent && overview?.hasCapableRing && <MainActionButton overview={overview} />}
    >
      <QueryContent query={query}>{renderOverview}</QueryContent>
    </Screen>
  );
}
