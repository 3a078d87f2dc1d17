import { type InterpretMessageOutput, interpretMessageOutputSchema } from '../../schemas';
import type { Prompt } from './prompt';

export const interpretMessagePrompt: Prompt<InterpretMessageOutput> = {
  task: 'The user keeps notes about people they know and sent `text` to their assistant. Classify the message.',
  rules: [
    'intent is "save" when the message tells something to record: a meeting, a fact about a person or a reminder. It is "search" for a question or bare keywords.',
    'For "search", question is the message made self-contained: merge a follow-up with `previousQuestion`, and ignore `previousQuestion` otherwise.',
    'For "save", question is `text` copied character for character, without a leading command such as "remember that". Keep "remind me to". searchTerms is empty.',
    'needKind is "seek" when the user asks who is looking for something, and "offer" otherwise.',
    'searchTerms holds up to 10 short English and German terms that a note about a fitting person could contain: professions, services and synonyms. For a problem, name who solves it.',
  ],
  outputSchema: interpretMessageOutputSchema,
  examples: [
    {
      input: { text: 'and in Bonn?', previousQuestion: 'Who can fix a leaking roof?', locale: 'en' },
      output: {
        intent: 'search',
        question: 'Who can fix a leaking roof in Bonn?',
        needKind: 'offer',
        searchTerms: ['roofer', 'roof repair', 'building contractor', 'Dachdecker'],
      },
    },
    {
      input: { text: 'Wer sucht gerade Geldgeber?', previousQuestion: null, locale: 'de' },
      output: {
        intent: 'search',
        question: 'Wer sucht gerade Geldgeber?',
        needKind: 'seek',
        searchTerms: ['investor', 'fundraising', 'seed round', 'Finanzierung'],
      },
    },
    {
      input: { text: 'Merk dir: Emil wohnt jetzt in Kiel', previousQuestion: null, locale: 'de' },
      output: { intent: 'save', question: 'Emil wohnt jetzt in Kiel', needKind: 'offer', searchTerms: [] },
    },
  ],
};
