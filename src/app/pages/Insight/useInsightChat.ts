/** @file Reads the stored conversation about a night. */

import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { InsightChat } from '../../../services/insight/insightChat';
import { getInsightChatQuery } from '../../../services/queries/sleepQueries';
import { useStoreQuery } from '../../hooks/useStoreQuery';

export function useInsightChat(sleepSessionId: string): UseQueryResult<InsightChat | null> {
  const { i18n } = useTranslation();
  return useStoreQuery(getInsightChatQuery(sleepSessionId), [i18n.language]);
}
