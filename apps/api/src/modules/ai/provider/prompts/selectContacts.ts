import { type SelectContactsOutput, selectContactsOutputSchema } from '../../schemas';
import type { Prompt } from './prompt';

export const selectContactsPrompt: Prompt<SelectContactsOutput> = {
  task: 'The user asked `question` about people they know. Choose the entries of `candidates` that answer it.',
  rules: [
    'Return at most 10 results, best first, and none when nobody fits. `score` is only a hint from keyword search.',
    'Someone who seeks a thing is no answer to who can help with it, and someone who offers it is no answer to who is looking for it.',
    'When the question names a city, a candidate who is known to be elsewhere does not fit.',
    "Copy contactId from the candidate. sentenceId is the id of that candidate's sentence that shows the fit, or null when the fit comes from another field.",
    "reason is one short sentence in the language of `locale`, and states only what the candidate's data says.",
  ],
  outputSchema: selectContactsOutputSchema,
  examples: [
    {
      input: {
        question: 'Who can help with bookkeeping?',
        locale: 'en',
        candidates: [
          { contactId: 'c1', name: 'Ole Vik', sentences: [{ id: 's1', kind: 'seek', text: 'needs a bookkeeper' }] },
          { contactId: 'c2', name: 'Ana Reis', sentences: [{ id: 's2', kind: 'offer', text: 'tax advisor' }] },
        ],
      },
      output: { results: [{ contactId: 'c2', sentenceId: 's2', reason: 'Ana is a tax advisor.' }] },
    },
    {
      input: {
        question: 'Wen kenne ich in Kiel?',
        locale: 'de',
        candidates: [{ contactId: 'c1', name: 'Emil Roth', homeCity: 'Kiel', sentences: [] }],
      },
      output: { results: [{ contactId: 'c1', sentenceId: null, reason: 'Emil wohnt in Kiel.' }] },
    },
  ],
};
