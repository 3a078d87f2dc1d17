import { type AiProvider, type ChatMessage, InvalidOutputError } from '../../../gateways/aiProvider';
import type { AiRoute } from '../aiRoute';
import type { AiRouteName } from '../schemas';
import { groundDraft, groundExtraction, groundInterpretation, groundSelection } from './grounding';
import { SYSTEM_PROMPTS } from './prompts/systemPrompts';

/** Models are unreliable at converting a timestamp to a local date and its weekday. */
function formatCaptureDate(capturedAt: string, timeZone: string): string {
  return new Date(capturedAt).toLocaleDateString('en-US', { dateStyle: 'full', timeZone });
}

/** `timeoutMs` covers an operation including its retry. */
export function createProviderRoute(name: AiRouteName, provider: AiProvider, timeoutMs: number): Required<AiRoute> {
  async function requestOutput<Output>(
    systemPrompt: string,
    data: object,
    groundOutput: (answer: unknown) => Output,
  ): Promise<Output> {
    const signal = AbortSignal.timeout(timeoutMs);
    const messages: ChatMessage[] = [
      { role: 'system', content: systemPrompt },
      { role: 'user', content: JSON.stringify(data) },
    ];
    try {
      return groundOutput(await provider.completeJson(messages, signal));
    } catch (error) {
      if (!(error instanceof InvalidOutputError)) throw error;
      return groundOutput(await provider.completeJson(messages, signal));
    }
  }

  return {
    name,
    extractCapture({ text, capturedAt, timeZone, locale }) {
      const data = { text, captureDate: formatCaptureDate(capturedAt, timeZone), timeZone, locale };
      return requestOutput(SYSTEM_PROMPTS.extractCapture, data, (answer) => groundExtraction(answer, text));
    },
    interpretMessage: (input) =>
      requestOutput(SYSTEM_PROMPTS.interpretMessage, input, (answer) => groundInterpretation(answer, input.text)),
    selectContacts: (input) =>
      requestOutput(SYSTEM_PROMPTS.selectContacts, input, (answer) => groundSelection(answer, input.candidates)),
    draftFeedback: (input) => requestOutput(SYSTEM_PROMPTS.draftFeedback, input, groundDraft),
  };
}
