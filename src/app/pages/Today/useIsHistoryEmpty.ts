/** @file Whether the phone holds no daily summary and no sample. */

import { getHasStoredHistoryQuery } from '../../../services/queries/todayQueries';
import { useStoreQuery } from '../../hooks/useStoreQuery';

/** True while loading, so that a new wearer sees no empty cards before "Pair your ring". */
export function useIsHistoryEmpty(): boolean {
  const { data: hasHistory, isPending } = useStoreQuery(getHasStoredHistoryQuery());
  return isPending || hasHistory === false;
}
