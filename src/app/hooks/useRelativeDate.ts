/** @file Formats dates such as "Yesterday", and renders again when the current date changes. */

import type { LocalDate } from '../../domain/time/localDate';
import { useFormatter } from './useFormatter';
import { useToday } from './useNow';

export function useRelativeDate(): (date: LocalDate) => string {
  const { formatRelativeDate } = useFormatter();
  const today = useToday();
  return (date) => formatRelativeDate(date, today);
}
