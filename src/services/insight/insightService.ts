/** @file Requests summaries and answers, and stores reports. Results arrive through account sync. */

import type { UploadLog } from '../../data/account/uploadLog';
import { insightReportCollection } from '../../data/collections/insights';
import { callInsightFunction } from '../../data/firebase/insightFunction';
import type { ReportableAnswer, ReportReason } from '../../domain/insight/insightReport';
import { INSIGHT_TIMEOUT_MS, type InsightRequest } from '../../domain/insight/insightRequest';
import { assertOnline } from '../../utils/retryingTask';
import { applyTimeout } from '../../utils/timers';
import type { AccountSyncService } from '../accountSync/AccountSyncService';
import type { ConsentService } from '../consent/consentService';
import type { UserContext } from '../UserContext';
import { readTextFormat } from './insightChat';

type RequestContent = Pick<InsightRequest, 'sleepSessionId' | 'question' | 'requestId'>;

export type QuestionRequest = RequestContent & { question: string };

/** A request resolves once its result is in the local store. Offline, it rejects and sends nothing. */
export type InsightService = {
  requestSummary: (sleepSessionId: string) => Promise<void>;
  /** Repeating a `requestId` returns the stored answer and uses no second question. */
  askQuestion: (request: QuestionRequest) => Promise<void>;
  reportAnswer: (answer: ReportableAnswer, reason: ReportReason) => Promise<void>;
};

type Dependencies = {
  consent: ConsentService;
  accountSync: AccountSyncService;
  uploadLog: UploadLog;
};

export function createInsightService(
  context: Pick<UserContext, 'platform' | 'firebase' | 'language' | 'user' | 'store' | 'profile'>,
  { consent, accountSync, uploadLog }: Dependencies,
): InsightService {
  const { platform, firebase, user, store } = context;
  const { clock } = platform;

  async function exchangeRequest(content: RequestContent): Promise<void> {
    assertOnline(platform);
    // The server reads the night from the account, and a synced night waits up to an hour to upload.
    await accountSync.syncNow();
    if (!consent.state.getState().consent?.aiInsights) {
      throw new Error('consent.aiInsights must be true to send a request');
    }
    const request = {
      ...content,
      ...(await readTextFormat(context)),
      timeZone: clock.getTimeZone(),
    };
    await uploadLog.record(content.question === null ? 'aiSummary' : 'aiQuestion');
    await callInsightFunction(firebase.functions, user.id, request);
    await accountSync.syncNow();
  }

  function sendRequest(content: RequestContent): Promise<void> {
    return applyTimeout(exchangeRequest(content), clock, INSIGHT_TIMEOUT_MS);
  }

  return {
    requestSummary: (sleepSessionId) =>
      sendRequest({ sleepSessionId, question: null, requestId: platform.createId() }),

    askQuestion: sendRequest,

    reportAnswer: ({ id, text, source }, reason) =>
      store
        .getRepository(insightReportCollection)
        .put([{ id, text, source, reason, ts: clock.getNow() }]),
  };
}
