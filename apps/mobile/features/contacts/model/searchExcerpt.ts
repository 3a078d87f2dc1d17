import type { Contact, NeedKind } from '@/lib/api/types';
import type { ContactChildren } from '@/lib/records/recordSet';
import { splitText } from '@/lib/search/analysis/splitting';
import { findPrefixRanges, type TextRange } from '@/lib/search/highlights';

import { formatContactSubtitle } from './contactFields';

const LEADING_CONTEXT_LENGTH = 24;
const EXCERPT_LENGTH = 160;

type SourceKind = NeedKind | 'note' | 'familyLocation' | 'field';

export interface SearchExcerpt {
  kind: SourceKind;
  text: string;
  ranges: TextRange[];
}

/** In order of preference. */
function listSources(contact: Contact, children: ContactChildren): { kind: SourceKind; text: string }[] {
  return [
    { kind: 'field', text: formatContactSubtitle(contact) },
    ...children.need.map(({ kind, sentence }) => ({ kind, text: sentence })),
    { kind: 'familyLocation', text: contact.familyLocation ?? '' },
    ...[...contact.emails, ...contact.phones].map((text) => ({ kind: 'field' as const, text })),
    ...children.note.map(({ text }) => ({ kind: 'note' as const, text })),
  ];
}

/** One line that starts at a word shortly before `offset`. */
function cutExcerpt(text: string, offset: number): string {
  const contextStart = Math.max(offset - LEADING_CONTEXT_LENGTH, 0);
  const start = contextStart === 0 ? 0 : contextStart + text.slice(contextStart, offset).indexOf(' ') + 1;
  const end = start + EXCERPT_LENGTH;
  return `${start > 0 ? '…' : ''}${text.slice(start, end)}${end < text.length ? '…' : ''}`.replace(/\s+/g, ' ');
}

/** The text that has most of the query's words that the name lacks, or null when there is none. */
export function findSearchExcerpt(contact: Contact, children: ContactChildren, query: string): SearchExcerpt | null {
  const words = splitText(query).filter((word) => findPrefixRanges(contact.name, [word]).length === 0);
  let best = { wordCount: 0, excerpt: null as SearchExcerpt | null };

  for (const { kind, text } of listSources(contact, children)) {
    if (best.wordCount === words.length) break;
    const offsets = words.flatMap((word) => findPrefixRanges(text, [word])[0]?.start ?? []);
    if (offsets.length <= best.wordCount) continue;
    const excerptText = cutExcerpt(text, Math.min(...offsets));
    const excerpt = { kind, text: excerptText, ranges: findPrefixRanges(excerptText, words) };
    best = { wordCount: offsets.length, excerpt };
  }
  return best.excerpt;
}
