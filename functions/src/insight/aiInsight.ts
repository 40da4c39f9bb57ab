/** @file The callable that explains a night and answers questions about it. */

import { HttpsError, onCall } from 'firebase-functions/v2/https';
import { z } from 'zod';

import {
  INSIGHT_TIMEOUT_MS,
  insightRequestSchema,
} from '../../../src/domain/insight/insightRequest';
import { MS_PER_SECOND } from '../../../src/domain/time/units';
import { requireUserId } from '../account/requireUserId';
import { handleInsightRequest } from './handleInsightRequest';
import { readModelSettings } from './model/modelSettings';

const OPTIONS = { timeoutSeconds: INSIGHT_TIMEOUT_MS / MS_PER_SECOND };

export const aiInsight = onCall<unknown>(OPTIONS, (request) => {
  const userId = requireUserId(request);
  const { data, error } = insightRequestSchema.safeParse(request.data);
  if (error) throw new HttpsError('invalid-argument', z.prettifyError(error));
  return handleInsightRequest(userId, data, readModelSettings(process.env));
});
