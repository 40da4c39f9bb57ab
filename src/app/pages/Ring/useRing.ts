/** @file Hooks on the ring service. */

import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { LiveTotals, RingState } from '../../../services/ring/RingService';
import { showToast } from '../../components/Toast';
import { useUserServices } from '../../context/ServicesContext';
import { useToday } from '../../hooks/useNow';

export function useRingState<Selection>(select: (state: RingState) => Selection): Selection {
  return useStore(useUserServices().ring.state, select);
}

export function useIsRingPaired(): boolean {
  return useRingState((state) => state.ring !== null);
}

export function useIsRingSyncing(): boolean {
  return useRingState((state) => state.syncProgress !== null);
}

/** Null until the ring has reported today's totals. */
export function useLiveTotals(): LiveTotals | null {
  const today = useToday();
  return useStore(useUserServices().ring.liveTotals, ({ totals }) =>
    totals?.date === today ? totals : null,
  );
}

/** A sync that the user starts, so that a failure shows a toast. */
export function useRingRefresh(): { isRefreshing: boolean; onRefresh: () => void } {
  const { t } = useTranslation();
  const { ring } = useUserServices();
  const isPaired = useIsRingPaired();
  const request = useMutation({
    mutationFn: ring.sync,
    onSuccess({ status }) {
      if (isPaired && (status === 'unreachable' || status === 'interrupted')) {
        showToast('error', t(`ring.sync.${status}`));
      }
    },
  });
  return { isRefreshing: request.isPending, onRefresh: () => request.mutate() };
}
