/** @file Requests one chat completion from the operator's server. */

import OpenAI from 'openai';

import type { ModelSettings } from './modelSettings';

const MAX_TOKEN_COUNT = 500;
const SAMPLING_TEMPERATURE = 0.3;

export type ChatMessage = { role: 'system' | 'user' | 'assistant'; content: string };

export async function requestCompletion(
  { url, name, apiKey, timeoutMs }: ModelSettings,
  messages: ChatMessage[],
): Promise<string> {
  // For an empty or omitted option, the library uses its vendor's address and environment variables.
  const client = new OpenAI({
    baseURL: new URL(url).href,
    apiKey: apiKey ?? 'unused',
    defaultHeaders: apiKey === null ? { Authorization: null } : {},
    adminAPIKey: null,
    organization: null,
    project: null,
    maxRetries: 0,
    logLevel: 'off',
    fetchOptions: { redirect: 'error' },
  });
  const { choices } = await client.chat.completions.create(
    { model: name, messages, max_tokens: MAX_TOKEN_COUNT, temperature: SAMPLING_TEMPERATURE },
    // The signal also covers a response whose body stalls after its headers.
    { signal: AbortSignal.timeout(timeoutMs) },
  );
  const [choice] = choices;
  if (choice?.finish_reason === 'length') {
    throw new Error(`completion exceeded max_tokens=${MAX_TOKEN_COUNT}`);
  }
  return choice?.message.content?.trim() ?? '';
}
