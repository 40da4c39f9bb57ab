/** @file Whether the phone holds no daily summary and no sample. */

import { dailySummaryCollection } from '../../../data/collections/dailySummaries';
import { sampleCollection } from '../../../data/collections/samples';
import { hasStoredHistory } from '../../../services/today/storedHistory';
import { useStoreQuery } from '../../hooks/useStoreQuery';

/** True while loading, so that a new wearer sees no empty cards before "Pair your ring". */
export function useIsHistoryEmpty(): boolean {
  const { data: hasHistory, isPending } = useStoreQuery({
    key: ['hasStoredHistory'],
    sources: [dailySummaryCollection, sampleCollection],
    load: ({ store }) => hasStoredHistory(store),
  });
  return isPending || hasHistory === false;
}
