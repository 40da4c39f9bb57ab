/** @file Scans while the pairing screen is open, and pairs the chosen ring. */

import { useEffect } from 'react';
import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { DiscoveredRing, ScanState } from '../../../ring/scanner';
import { useUserServices } from '../../context/ServicesContext';

export type PairingControls = {
  scan: ScanState;
  pendingRing: DiscoveredRing | null;
  error: Error | null;
  pairRing: (ring: DiscoveredRing) => void;
  restartScan: () => void;
};

export function usePairing(): PairingControls {
  const { ring, platform } = useUserServices();
  const scan = useStore(ring.scanner.state);
  const request = useMutation({
    mutationFn: (discoveredRing: DiscoveredRing) => ring.pair(discoveredRing),
    onSuccess: () => platform.playHaptic('success'),
    onError: () => platform.playHaptic('error'),
    meta: { hasOwnErrorMessage: true },
  });

  useEffect(() => {
    if (!ring.state.getState().ring) void ring.scanner.start();
    return () => void ring.scanner.stop();
  }, [ring]);

  return {
    scan,
    pendingRing: request.isPending ? request.variables : null,
    error: request.error,
    pairRing: request.mutate,
    restartScan() {
      request.reset();
      void ring.scanner.start();
    },
  };
}
