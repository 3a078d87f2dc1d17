import { ValidationError } from 'yup';

import type { AiSettings } from './aiSettings';
import { type ChatMessage, InvalidOutputError, parseAnswer, requestCompletion } from './chatCompletions';
import systemPrompts from './generated/systemPrompts.json';
import { groundDraft, groundExtraction, groundInterpretation, groundSelection } from './grounding';
import type { AiProvider } from './types';

/** Longer than a request to the server: no other route follows, and a model on a home network is slow. */
export const OWN_PROVIDER_TIMEOUT_MS = 30_000;

/** Models are unreliable at converting a timestamp to a local date and its weekday. */
function formatCaptureDate(capturedAt: string, timeZone: string): string {
  const options = { weekday: 'long', year: 'numeric', month: 'long', day: 'numeric', timeZone } as const;
  return new Date(capturedAt).toLocaleDateString('en-US', options);
}

/** `timeoutMs` covers an operation including its retry. */
export function createOwnKeyProvider(settings: AiSettings, timeoutMs = OWN_PROVIDER_TIMEOUT_MS): AiProvider {
  async function requestOutput<Output>(
    systemPrompt: string,
    data: object,
    groundOutput: (answer: unknown) => Output,
  ): Promise<Output> {
    const deadline = Date.now() + timeoutMs;
    const messages: ChatMessage[] = [
      { role: 'system', content: systemPrompt },
      { role: 'user', content: JSON.stringify(data) },
    ];
    try {
      return groundOutput(parseAnswer(await requestCompletion(settings, messages, deadline)));
    } catch (error) {
      if (!(error instanceof InvalidOutputError || error instanceof ValidationError)) throw error;
      return groundOutput(parseAnswer(await requestCompletion(settings, messages, deadline)));
    }
  }

  return {
    extractCapture({ text, capturedAt, timeZone, locale }) {
      const data = { text, captureDate: formatCaptureDate(capturedAt, timeZone), timeZone, locale };
      return requestOutput(systemPrompts.extractCapture, data, (answer) => groundExtraction(answer, text));
    },
    interpretMessage: (input) =>
      requestOutput(systemPrompts.interpretMessage, input, (answer) => groundInterpretation(answer, input.text)),
    selectContacts: (input) =>
      requestOutput(systemPrompts.selectContacts, input, (answer) => groundSelection(answer, input.candidates)),
    draftFeedback: (input) => requestOutput(systemPrompts.draftFeedback, input, groundDraft),
  };
}
