/** @file Whether the phone holds no daily summary and no spot check. */

import { dailySummaryCollection } from '../../../data/collections/dailySummaries';
import { spotCheckCollection } from '../../../data/collections/spotChecks';
import { hasStoredHistory } from '../../../services/today/storedHistory';
import { useStoreQuery } from '../../hooks/useStoreQuery';

/** True while loading, so that a new wearer sees no empty cards before "Pair your ring". */
export function useIsHistoryEmpty(): boolean {
  const { data: hasHistory, isPending } = useStoreQuery({
    key: ['hasStoredHistory'],
    sources: [dailySummaryCollection, spotCheckCollection],
    load: ({ store }) => hasStoredHistory(store),
  });
  return isPending || hasHistory === false;
}
