import type { components } from '../api/generated/schema';

type Schemas = components['schemas'];

export type ExtractCaptureOutput = Schemas['ExtractCaptureOutput'];
export type InterpretMessageOutput = Schemas['InterpretMessageOutput'];
export type SelectContactsOutput = Schemas['SelectContactsOutput'];
export type DraftFeedbackOutput = Schemas['DraftFeedbackOutput'];

export interface AiProvider {
  extractCapture(input: Schemas['ExtractCaptureInput']): Promise<ExtractCaptureOutput>;
  interpretMessage(input: Schemas['InterpretMessageInput']): Promise<InterpretMessageOutput>;
  selectContacts(input: Schemas['SelectContactsInput']): Promise<SelectContactsOutput>;
  draftFeedback(input: Schemas['DraftFeedbackInput']): Promise<DraftFeedbackOutput>;
}

export interface AiResponse<Output> {
  route: 'primary' | 'secondary' | 'builtIn' | 'ownKey';
  output: Output;
}

export type AiClient = {
  [Operation in keyof AiProvider]: (
    input: Parameters<AiProvider[Operation]>[0],
  ) => Promise<AiResponse<Awaited<ReturnType<AiProvider[Operation]>>>>;
};
