/** @file The wake date that the wearer or a link selected on the Sleep tab. */

import { useState } from 'react';

import type { LocalDate } from '../../../domain/time/localDate';
import { useToday } from '../../hooks/useNow';

/** Without `date`, the tab shows last night. */
export type SleepRouteParams = { date?: LocalDate } | undefined;

/** New `params` replace the selection. Midnight clears it, so that each morning opens on last night. */
export function useSelectedDate(
  params: SleepRouteParams,
): [LocalDate | undefined, (date: LocalDate) => void] {
  const today = useToday();
  const [selection, setSelection] = useState({ params, today, date: params?.date });
  if (selection.params !== params) setSelection({ params, today, date: params?.date });
  else if (selection.today !== today) setSelection({ params, today, date: undefined });

  return [selection.date, (date) => setSelection({ params, today, date })];
}
