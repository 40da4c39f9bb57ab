/** @file Every tag, and whether one night has it. */

import type { UseQueryResult } from '@tanstack/react-query';

import type { LocalDate } from '../../../domain/time/localDate';
import { loadTagChoices, TAG_SOURCES, type TagChoice } from '../../../services/patterns/tagReader';
import { useStoreQuery } from '../../hooks/useStoreQuery';

export function useTagChoices(wakeDate: LocalDate): UseQueryResult<TagChoice[]> {
  return useStoreQuery({
    key: ['tagChoices', wakeDate],
    sources: TAG_SOURCES,
    load: ({ store }) => loadTagChoices(store, wakeDate),
  });
}
