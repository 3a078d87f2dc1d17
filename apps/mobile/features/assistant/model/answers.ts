import type { AssistantResult, Contact } from '@/lib/api/types';
import { i18n, type Locale } from '@/lib/i18n/i18n';
import type { RecordSet } from '@/lib/records/recordSet';
import { foldText } from '@/lib/search/folding';

import { findSentence, getSentenceKind, getSentenceText, type Sentence } from './sentences';

/** A result with the records that it refers to, as they are now. */
export interface Match {
  result: AssistantResult;
  contact: Contact;
  sentence: Sentence | undefined;
}

/** Leaves out the contacts that were deleted since. */
export function resolveMatches(records: RecordSet, results: AssistantResult[]): Match[] {
  return results.flatMap((result) => {
    const contact = records.contact.get(result.contactId);
    return contact ? { result, contact, sentence: findSentence(records, result.sentenceId) } : [];
  });
}

export function summarizeMatches(matches: Match[], locale: Locale): string {
  if (matches.length === 0) return i18n.t('assistant:summary.none', { lng: locale });

  const kinds = matches.map(({ sentence }) => sentence && getSentenceKind(sentence));
  const kind = (['seek', 'offer'] as const).find((needKind) => kinds.includes(needKind)) ?? 'other';
  return i18n.t(`assistant:summary.${kind}`, { lng: locale, count: matches.length });
}

function normalizeWords(text: string): string {
  return foldText(text)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

function describeContact({ contact, sentence }: Match, locale: Locale): string {
  const { role, company, homeCity, familyLocation } = contact;
  const description = [
    role && company ? i18n.t('assistant:reason.work', { lng: locale, role, company }) : (role ?? company),
    homeCity && i18n.t('assistant:reason.homeCity', { lng: locale, homeCity }),
    // Without a sentence, one of these fields is what matched.
    familyLocation && !sentence && i18n.t('assistant:reason.familyLocation', { lng: locale, familyLocation }),
  ]
    .filter(Boolean)
    .join(' · ');
  return description.charAt(0).toUpperCase() + description.slice(1);
}

/** The route's reason, or else one from the contact's fields. Neither is used if it only repeats the quote. */
export function getReason(match: Match, locale: Locale): string {
  const { result, sentence } = match;
  const quote = sentence ? normalizeWords(getSentenceText(sentence)) : '';
  const reason = [result.reason, describeContact(match, locale)].find(
    (text) => text && !quote.includes(normalizeWords(text)),
  );
  return reason ?? i18n.t(`assistant:reason.${sentence ? getSentenceKind(sentence) : 'contact'}`, { lng: locale });
}
