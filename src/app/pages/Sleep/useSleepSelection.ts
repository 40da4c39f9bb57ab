/** @file The wake date and the sleep that the wearer or a link selected on the Sleep tab. */

import { useState } from 'react';

import type { LocalDate } from '../../../domain/time/localDate';
import { useToday } from '../../hooks/useNow';

/** Without `date`, the tab shows last night. */
export type SleepRouteParams = { date?: LocalDate } | undefined;

/** Without `sleepId`, the tab shows the main sleep of the date. */
type SleepSelection = { date?: LocalDate; sleepId?: string };

/** New `params` replace the selection. Midnight clears it, so that each morning opens on last night. */
export function useSleepSelection(
  params: SleepRouteParams,
): [SleepSelection, (selection: SleepSelection) => void] {
  const today = useToday();
  const [selection, setSelection] = useState<SleepSelection>({ date: params?.date });
  const [previous, setPrevious] = useState({ params, today });
  if (previous.params !== params || previous.today !== today) {
    setPrevious({ params, today });
    setSelection(previous.params === params ? {} : { date: params?.date });
  }
  return [selection, setSelection];
}
