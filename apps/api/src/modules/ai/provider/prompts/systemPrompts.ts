import { draftFeedbackPrompt } from './draftFeedback';
import { extractCapturePrompt } from './extractCapture';
import { interpretMessagePrompt } from './interpretMessage';
import { renderPrompt } from './prompt';
import { selectContactsPrompt } from './selectContacts';

/** `npm run generate` copies these into the app, which sends them to the user's own provider. */
export const SYSTEM_PROMPTS = {
  extractCapture: renderPrompt(extractCapturePrompt),
  interpretMessage: renderPrompt(interpretMessagePrompt),
  selectContacts: renderPrompt(selectContactsPrompt),
  draftFeedback: renderPrompt(draftFeedbackPrompt),
};
