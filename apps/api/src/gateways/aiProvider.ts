import { z } from 'zod';

export interface ChatMessage {
  role: 'system' | 'user';
  content: string;
}

export interface AiProvider {
  /** Returns the JSON object in the model's answer. `signal` aborts the request and the reading of its body. */
  completeJson(messages: ChatMessage[], signal: AbortSignal): Promise<unknown>;
}

export interface AiProviderSettings {
  baseUrl: string;
  model: string;
  /** A provider on the local network may need none. */
  key?: string;
}

/** The model answered, but not in the required form; a second attempt may succeed. */
export class InvalidOutputError extends Error {}

/** The provider refused or failed the request. `code` is logged, so it holds no text of the provider's. */
class CompletionError extends Error {
  constructor(readonly code: string) {
    super(`The AI provider failed with ${code}`);
  }
}

const contentPartSchema = z.object({ type: z.string(), text: z.string().optional() });

const completionSchema = z.object({
  error: z.unknown().optional(),
  choices: z
    .array(
      z.object({
        finish_reason: z.string().nullish(),
        message: z.object({
          content: z.union([z.string(), z.array(contentPartSchema)]).nullish(),
          refusal: z.string().nullish(),
        }),
      }),
    )
    .optional(),
});

function readCompletionText(body: unknown): string {
  const completion = completionSchema.safeParse(body).data;
  const choice = completion?.choices?.[0];
  if (completion?.error || !choice) throw new CompletionError('no_completion');
  if (choice.message.refusal) throw new CompletionError('refusal');
  if (choice.finish_reason === 'length') throw new InvalidOutputError('The answer was truncated');

  const content = choice.message.content ?? '';
  if (typeof content === 'string') return content;
  return content.map((part) => (part.type === 'text' ? part.text : '')).join('');
}

/** Models surround their JSON with reasoning, code fences or prose. */
function parseAnswer(answer: string): unknown {
  const output = answer.split('</think>').at(-1) ?? '';
  try {
    return JSON.parse(output.slice(output.indexOf('{'), output.lastIndexOf('}') + 1));
  } catch {
    throw new InvalidOutputError('The answer holds no JSON object');
  }
}

/** Sends only `model` and `messages`: each further field of the chat completions protocol is rejected by some provider. */
export function createAiProvider({ baseUrl, model, key }: AiProviderSettings): AiProvider {
  const url = `${baseUrl.replace(/(?:\/chat\/completions)?\/*$/, '')}/chat/completions`;
  const headers = { 'Content-Type': 'application/json', ...(key && { Authorization: `Bearer ${key}` }) };

  return {
    async completeJson(messages, signal) {
      const body = JSON.stringify({ model, messages });
      const response = await fetch(url, { method: 'POST', headers, body, signal, redirect: 'error' });
      if (!response.ok) {
        await response.body?.cancel();
        throw new CompletionError(`http_${response.status}`);
      }
      return parseAnswer(readCompletionText(await response.json()));
    },
  };
}
