import { create } from 'axios';

import type { AiSettings } from './aiSettings';

export interface ChatMessage {
  role: 'system' | 'user';
  content: string;
}

export type ProviderFailure =
  'wrongKey' | 'wrongModel' | 'wrongAddress' | 'unreachable' | 'rateLimited' | 'providerError';

export class ProviderError extends Error {
  constructor(readonly failure: ProviderFailure) {
    super(`The own provider failed with ${failure}`);
  }
}

/** The model answered, but not in the required form; a second attempt may succeed. */
export class InvalidOutputError extends Error {}

interface Choice {
  finish_reason?: string | null;
  message?: { content?: string | { type?: string; text?: string }[] | null; refusal?: string | null };
}

interface CompletionBody {
  choices?: Choice[];
  error?: unknown;
}

/**
 * Its own instance, so that it never carries the session token. Only the fetch adapter honors `maxRedirects`, and
 * React Native's `Request` drops the redirect mode, so `fetchOptions` passes it to `fetch` directly.
 */
const providerHttp = create({
  adapter: 'fetch',
  maxRedirects: 0,
  fetchOptions: { redirect: 'manual' },
  validateStatus: null,
});

/** Providers disagree on status codes: a wrong key or model can be a 400, 404 or 200, named only in the error's text. */
function classifyFailure(status: number, body: unknown): ProviderFailure {
  const errorText = typeof body === 'object' ? JSON.stringify(body) : '';
  if (status === 401 || /api.?key/i.test(errorText)) return 'wrongKey';
  if (status === 402 || status === 429) return 'rateLimited';
  if (status >= 500) return 'providerError';
  if (/model/i.test(errorText)) return 'wrongModel';
  if (status === 403) return 'wrongKey';
  const isRejectedRequest = status !== 404 && status !== 405 && errorText.includes('"error"');
  return isRejectedRequest ? 'providerError' : 'wrongAddress';
}

/** Sends only `model` and `messages`: each further field of the protocol is rejected by some provider. */
export async function requestCompletion(
  settings: AiSettings,
  messages: ChatMessage[],
  deadline: number,
): Promise<Choice> {
  const { baseUrl, model, key } = settings;
  const { status, data } = await providerHttp
    .post<CompletionBody | null>(
      `${baseUrl}/chat/completions`,
      { model, messages },
      { headers: { Authorization: `Bearer ${key}` }, timeout: Math.max(1, deadline - Date.now()) },
    )
    .catch(() => {
      // The axios error holds the key in its request configuration, so it is not passed on.
      throw new ProviderError('unreachable');
    });

  const choice = data?.choices?.[0];
  if (status !== 200 || data?.error || !choice?.message) throw new ProviderError(classifyFailure(status, data));
  return choice;
}

/** Returns the JSON object in the model's answer, which reasoning, code fences or prose may surround. */
export function parseAnswer({ finish_reason: finishReason, message }: Choice): unknown {
  if (message?.refusal) throw new ProviderError('providerError');
  if (finishReason === 'length') throw new InvalidOutputError('The answer was truncated');

  const content = message?.content ?? '';
  const answer = Array.isArray(content)
    ? content.map((part) => (part.type === 'text' ? part.text : '')).join('')
    : content;
  const output = answer.split('</think>').pop() ?? '';
  try {
    return JSON.parse(output.slice(output.indexOf('{'), output.lastIndexOf('}') + 1));
  } catch {
    throw new InvalidOutputError('The answer holds no JSON object');
  }
}
