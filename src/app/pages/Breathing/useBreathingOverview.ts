/** @file The data of the breathing screen, which follows the store, the ring and the clock. */

import { useEffect, useRef } from 'react';
import type { UseQueryResult } from '@tanstack/react-query';

import type { BreathingOverview } from '../../../services/breathing/breathingOverview';
import { getBreathingOverviewQuery } from '../../../services/queries/breathingQueries';
import { useServices } from '../../context/ServicesContext';
import { useNow } from '../../hooks/useNow';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { useRingState } from '../Ring/useRing';

/** Also plays a haptic when the study completes while it is on screen. */
export function useBreathingOverview(): UseQueryResult<BreathingOverview> {
  const { playHaptic } = useServices().platform;
  const ring = useRingState((state) => state.ring);
  const query = useStoreQuery(getBreathingOverviewQuery(ring), [useNow()]);

  const studyState = query.data?.study?.state;
  const previousStudyState = useRef(studyState);
  useEffect(() => {
    if (previousStudyState.current === 'active' && studyState === 'complete') playHaptic('success');
    previousStudyState.current = studyState;
  }, [playHaptic, studyState]);

  return query;
}
