import type { Lexicon } from '../taxonomy/lexicon';
import { stemWord } from './stemming';

const MIN_PART_LENGTH = 3;
const MIN_HEAD_LENGTH = 4;
/** A shorter part next to an unknown one is too often a coincidence of letters. */
const MIN_SOLE_KNOWN_PART_LENGTH = 6;
const LINKING_ELEMENTS = ['', 's', 'n', 'en', 'es', 'e', 'er'];

function isKnownHead(lexicon: Lexicon, key: string): boolean {
  if (lexicon.particles.has(key)) return false;
  const stem = stemWord(key);
  return lexicon.termStems.has(stem) || lexicon.genericStems.has(stem) || lexicon.serviceWordsByStem.has(stem);
}

/** The known word in a modifier: a noun with a linking element ("hochzeits") or the root of a verb ("schwimm"). */
function findModifier(lexicon: Lexicon, text: string): string | undefined {
  // A three-letter word that only occurs within a phrase begins too many unrelated words.
  const isKnown = (key: string): boolean =>
    key.length > MIN_PART_LENGTH
      ? lexicon.stemsByKey.has(key) || lexicon.languages.has(key)
      : lexicon.wordTerms.has(key);
  for (const link of LINKING_ELEMENTS) {
    const noun = text.slice(0, text.length - link.length);
    if (text.endsWith(link) && noun.length >= MIN_PART_LENGTH && isKnown(noun)) return noun;
  }
  const infinitive = text.endsWith('er') || text.endsWith('el') ? `${text}n` : `${text}en`;
  return isKnown(infinitive) ? infinitive : undefined;
}

/** Splits a German compound into modifier and head, preferring two known parts, then a known head. */
export function splitCompound(lexicon: Lexicon, key: string): string[] {
  let withKnownHead: string[] | undefined;
  let withKnownModifier: string[] | undefined;
  for (let index = MIN_PART_LENGTH; index <= key.length - MIN_HEAD_LENGTH; index += 1) {
    const head = key.slice(index);
    const modifier = findModifier(lexicon, key.slice(0, index));
    const canStandAlone = head.length >= MIN_SOLE_KNOWN_PART_LENGTH && index > MIN_PART_LENGTH;
    if (modifier === undefined) {
      if (canStandAlone && !withKnownHead && isKnownHead(lexicon, head)) withKnownHead = [key.slice(0, index), head];
    } else if (isKnownHead(lexicon, head)) {
      return [modifier, head];
    } else if (modifier.length >= MIN_SOLE_KNOWN_PART_LENGTH && head.length > MIN_HEAD_LENGTH) {
      withKnownModifier = [modifier, head];
    }
  }
  return withKnownHead ?? withKnownModifier ?? [];
}
