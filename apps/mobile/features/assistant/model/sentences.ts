import type { Need, Note } from '@/lib/api/types';
import type { RecordSet } from '@/lib/records/recordSet';

/** A stored record that an answer can quote. */
export type Sentence = Need | Note;

export function findSentence(records: RecordSet, sentenceId: string | null): Sentence | undefined {
  return sentenceId === null ? undefined : (records.need.get(sentenceId) ?? records.note.get(sentenceId));
}

export function getSentenceText(sentence: Sentence): string {
  return 'text' in sentence ? sentence.text : sentence.sentence;
}

export function getSentenceKind(sentence: Sentence): Need['kind'] | 'note' {
  return 'kind' in sentence ? sentence.kind : 'note';
}
