import type {
  AiRouteName,
  DraftFeedbackInput,
  DraftFeedbackOutput,
  ExtractCaptureInput,
  ExtractCaptureOutput,
  InterpretMessageInput,
  InterpretMessageOutput,
  SelectContactsInput,
  SelectContactsOutput,
} from './schemas';

/** One way to answer the AI operations. A route omits an operation that it cannot perform. */
export interface AiRoute {
  name: AiRouteName;
  extractCapture?(input: ExtractCaptureInput): Promise<ExtractCaptureOutput>;
  interpretMessage?(input: InterpretMessageInput): Promise<InterpretMessageOutput>;
  selectContacts?(input: SelectContactsInput): Promise<SelectContactsOutput>;
  draftFeedback?(input: DraftFeedbackInput): Promise<DraftFeedbackOutput>;
}
