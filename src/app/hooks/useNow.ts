/** @file Values that follow the clock. They also update when the app returns to the foreground. */

import { useEffect, useState } from 'react';

import type { LocalDate } from '../../domain/time/localDate';
import { getLocalDate } from '../../domain/time/timeZone';
import { MS_PER_MINUTE } from '../../domain/time/units';
import type { Clock } from '../../platform/Clock';
import type { Unsubscribe } from '../../types/subscription';
import { useServices } from '../context/ServicesContext';

const readNow = (clock: Clock): number => clock.getNow();
const readTimeZone = (clock: Clock): string => clock.getTimeZone();
const readToday = (clock: Clock): LocalDate => getLocalDate(clock.getNow(), clock.getTimeZone());

/** Reads the value again at each multiple of `intervalMs`. */
function useClockValue<Value>(readValue: (clock: Clock) => Value, intervalMs: number): Value {
  const { clock, appState } = useServices().platform;
  const [value, setValue] = useState(() => readValue(clock));

  useEffect(() => {
    let cancelTimer = scheduleUpdate();
    function scheduleUpdate(): Unsubscribe {
      return clock.setTimer(updateValue, intervalMs - (clock.getNow() % intervalMs));
    }
    function updateValue(): void {
      cancelTimer();
      setValue(readValue(clock));
      cancelTimer = scheduleUpdate();
    }
    const unsubscribe = appState.subscribe(updateValue);
    return () => {
      cancelTimer();
      unsubscribe();
    };
  }, [appState, clock, intervalMs, readValue]);

  return value;
}

export function useNow(intervalMs = MS_PER_MINUTE): number {
  return useClockValue(readNow, intervalMs);
}

export function useToday(): LocalDate {
  return useClockValue(readToday, MS_PER_MINUTE);
}

export function useTimeZone(): string {
  return useClockValue(readTimeZone, MS_PER_MINUTE);
}
