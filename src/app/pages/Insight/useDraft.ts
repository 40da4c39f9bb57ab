/** @file Holds the composer's text. Only its answer clears it, so that a failure keeps it. */

import { useState } from 'react';

import type { QuestionRequest } from '../../../services/insight/insightService';

export function useDraft(
  answeredRequest: QuestionRequest | null,
): [draft: string, setDraft: (text: string) => void] {
  const [draft, setDraft] = useState('');
  const [previousRequest, setPreviousRequest] = useState(answeredRequest);
  if (answeredRequest !== previousRequest) {
    setPreviousRequest(answeredRequest);
    if (answeredRequest?.question === draft.trim()) setDraft('');
  }
  return [draft, setDraft];
}
