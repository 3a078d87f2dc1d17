import { LIMITS, type Locale } from '../src/core/fields';
import type { AiRoute } from '../src/modules/ai/aiRoute';

const DRAFT_OPENINGS: Record<Locale, string> = {
  en: 'I have a suggestion for Wellmet:',
  de: 'Ich habe einen Vorschlag für Wellmet:',
};

/** Stands in for a provider on the one operation that the built-in route lacks. */
export const fakeFeedbackRoute: AiRoute = {
  name: 'primary',
  async draftFeedback({ text, locale }) {
    const sentence = text.replace(/^./u, (letter) => letter.toUpperCase()).replace(/(?<![.!?])$/, '.');
    return { draft: `${DRAFT_OPENINGS[locale]} ${sentence}`.slice(0, LIMITS.textLength) };
  },
};
