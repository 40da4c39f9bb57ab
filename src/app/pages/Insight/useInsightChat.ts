/** @file Reads the stored conversation about a night. */

import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  INSIGHT_CHAT_SOURCES,
  loadInsightChat,
  type InsightChat,
} from '../../../services/insight/insightChat';
import { useStoreQuery } from '../../hooks/useStoreQuery';

export function useInsightChat(sleepSessionId: string): UseQueryResult<InsightChat | null> {
  const { i18n } = useTranslation();
  return useStoreQuery({
    key: ['insightChat', sleepSessionId, i18n.language],
    sources: INSIGHT_CHAT_SOURCES,
    load: (services) => loadInsightChat(services, sleepSessionId),
  });
}
