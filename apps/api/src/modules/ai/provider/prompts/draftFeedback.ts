import { type DraftFeedbackOutput, draftFeedbackOutputSchema } from '../../schemas';
import type { Prompt } from './prompt';

export const draftFeedbackPrompt: Prompt<DraftFeedbackOutput> = {
  task: 'The user wrote or dictated `text` as feedback on the Wellmet app. Rewrite it as a clear message to its makers.',
  rules: [
    'Write in the first person and in the language of `text`, in at most four sentences.',
    'Say what happened or is missing, then what the user would like. Keep every detail, and add none.',
  ],
  outputSchema: draftFeedbackOutputSchema,
  examples: [
    {
      input: { text: 'um tasks are annoying i cant move them to like next week only one day', locale: 'en' },
      output: { draft: 'I can only snooze a task by one day. I would like to move it to next week as well.' },
    },
    {
      input: { text: 'geburtstage wären gut auf der startseite vergess die immer', locale: 'de' },
      output: { draft: 'Ich vergesse oft Geburtstage. Ich wünsche mir, dass die Startseite sie anzeigt.' },
    },
  ],
};
