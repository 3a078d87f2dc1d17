import type { AiRoute } from '../aiRoute';
import { extractCapture } from './extraction/extractCapture';
import { interpretMessage } from './interpretMessage';
import { selectContacts } from './selectContacts';

/** Needs no key and no model. Rules cannot draft feedback. */
export const builtInRoute = {
  name: 'builtIn',
  extractCapture: async (input) => extractCapture(input),
  interpretMessage: async (input) => interpretMessage(input),
  selectContacts: async (input) => selectContacts(input),
} satisfies AiRoute;
