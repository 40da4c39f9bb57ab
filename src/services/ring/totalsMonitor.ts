/** @file Publishes the ring's running totals of the day. */

import { sum } from 'd3-array';
import { createStore } from 'zustand/vanilla';

import { getRingDate } from '../../domain/ring/ringClock';
import type { LogSlot } from '../../domain/ring/ringLog';
import type { SampleType } from '../../domain/samples/sample';
import type { LocalDate } from '../../domain/time/localDate';
import type { ActivityTotals } from '../../ring/protocol/todayTotals';
import type { RingContext } from './RingContext';
import type { LiveTotals, RingService } from './RingService';

export type TotalsMonitor = {
  state: RingService['liveTotals'];
  recordTotals: (totals: ActivityTotals & { activeMin?: number }) => LiveTotals;
  /** Today's steps rows add up to the totals, which saves a sync one request. */
  recordStepsLog: (date: LocalDate, slots: readonly LogSlot[]) => void;
  clear: () => void;
};

export function createTotalsMonitor({
  platform: { clock },
  pairingStore,
}: RingContext): TotalsMonitor {
  const state = createStore<{ totals: LiveTotals | null }>(() => ({ totals: null }));
  const getDate = (): LocalDate => getRingDate(pairingStore.get().clockPeriods, clock.getNow());

  function getTodayTotals(): LiveTotals | null {
    const { totals } = state.getState();
    return totals?.date === getDate() ? totals : null;
  }

  const recordTotals: TotalsMonitor['recordTotals'] = ({
    steps,
    distanceM,
    activeKcal,
    activeMin,
  }) => {
    const totals = {
      date: getDate(),
      ts: clock.getNow(),
      steps,
      distanceM,
      activeKcal,
      activeMin: activeMin ?? getTodayTotals()?.activeMin ?? null,
    };
    state.setState({ totals });
    return totals;
  };

  return {
    state,
    recordTotals,
    clear: () => state.setState({ totals: null }),

    recordStepsLog(date, slots) {
      const sumValues = (type: SampleType): number =>
        sum(slots, (slot) => (slot.type === type ? slot.value : 0));
      const steps = sumValues('steps');
      if (date !== getDate() || steps < (getTodayTotals()?.steps ?? 0)) return;
      recordTotals({ steps, distanceM: sumValues('distance'), activeKcal: sumValues('calories') });
    },
  };
}
