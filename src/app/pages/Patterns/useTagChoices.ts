/** @file Every tag, and whether one night has it. */

import type { UseQueryResult } from '@tanstack/react-query';

import type { LocalDate } from '../../../domain/time/localDate';
import type { TagChoice } from '../../../services/patterns/tagReader';
import { getTagChoicesQuery } from '../../../services/queries/reportQueries';
import { useStoreQuery } from '../../hooks/useStoreQuery';

export function useTagChoices(wakeDate: LocalDate): UseQueryResult<TagChoice[]> {
  return useStoreQuery(getTagChoicesQuery(wakeDate));
}
