/** @file Values that follow the clock. They pause while their screen is hidden. */

import { useCallback, useEffect, useState } from 'react';

import type { LocalDate } from '../../domain/time/localDate';
import { MS_PER_MINUTE } from '../../domain/time/units';
import type { Clock } from '../../platform/Clock';
import type { Unsubscribe } from '../../types/subscription';
import { getToday } from '../../utils/today';
import { useServices } from '../context/ServicesContext';
import { useScreenVisibility } from './useScreenVisibility';

const readTimeZone = (clock: Clock): string => clock.getTimeZone();

/** Reads the value again at each multiple of `intervalMs`. */
function useClockValue<Value>(
  readValue: (clock: Clock, previous?: Value) => Value,
  intervalMs: number,
): Value {
  const { clock } = useServices().platform;
  const { isVisible, onVisible } = useScreenVisibility();
  const [value, setValue] = useState(() => readValue(clock));

  useEffect(() => {
    let cancelTimer = scheduleUpdate();
    function scheduleUpdate(): Unsubscribe {
      return clock.setTimer(updateValue, intervalMs - (clock.getNow() % intervalMs));
    }
    function updateValue(): void {
      cancelTimer();
      if (!isVisible()) return;
      setValue((previous) => readValue(clock, previous));
      cancelTimer = scheduleUpdate();
    }
    const unsubscribe = onVisible(updateValue);
    return () => {
      cancelTimer();
      unsubscribe();
    };
  }, [clock, intervalMs, isVisible, onVisible, readValue]);

  return value;
}

/** It changes at most once per interval, so a quick return to a screen causes no render. */
export function useNow(intervalMs = MS_PER_MINUTE): number {
  const readNow = useCallback(
    (clock: Clock, previous = 0) => {
      const now = clock.getNow();
      return Math.floor(now / intervalMs) === Math.floor(previous / intervalMs) ? previous : now;
    },
    [intervalMs],
  );
  return useClockValue(readNow, intervalMs);
}

/** The same in every component, so that queries with it in their key share one load. */
export function useIntervalIndex(intervalMs: number): number {
  return Math.floor(useNow(intervalMs) / intervalMs);
}

export function useToday(): LocalDate {
  return useClockValue(getToday, MS_PER_MINUTE);
}

export function useTimeZone(): string {
  return useClockValue(readTimeZone, MS_PER_MINUTE);
}
