import type { Lexicon } from '../taxonomy/lexicon';
import { stemWord } from './stemming';

const MIN_PART_LENGTH = 3;
const MIN_HEAD_LENGTH = 4;
/** A shorter part next to an unknown one is too often a coincidence of letters. */
const MIN_SOLE_KNOWN_PART_LENGTH = 6;
const LINKING_ELEMENTS = ['', 's', 'n', 'en', 'es', 'e', 'er'];
/** "investigated" is an English derivation, and no compound of "invest". */
const ENGLISH_SUFFIX = /(?:ed|[ai]ble|ing|ly|ous|ity|ial|tors?)$/;

function isKnownHead(lexicon: Lexicon, key: string): boolean {
  if (lexicon.particles.has(key)) return false;
  const stem = stemWord(key);
  if (lexicon.serviceWordsByStem.has(stem) || lexicon.stemsByKey.has(key)) return true;
  return stem.length >= MIN_HEAD_LENGTH && (lexicon.termStems.has(stem) || lexicon.genericStems.has(stem));
}

/** The shorter a modifier, the more unrelated words begin with it, and the more exactly it has to be listed. */
function isKnownModifier(lexicon: Lexicon, key: string): boolean {
  if (key.length <= MIN_PART_LENGTH) return lexicon.wordTerms.has(key);
  const isKnownStem = key.length >= MIN_SOLE_KNOWN_PART_LENGTH && lexicon.termStems.has(key);
  return isKnownStem || lexicon.stemsByKey.has(key) || lexicon.languages.has(key);
}

/** The known word in a modifier: a noun with a linking element ("hochzeits") or the root of a verb ("schwimm"). */
function findModifier(lexicon: Lexicon, text: string): string | undefined {
  for (const link of LINKING_ELEMENTS) {
    const noun = text.slice(0, text.length - link.length);
    if (text.endsWith(link) && noun.length >= MIN_PART_LENGTH && isKnownModifier(lexicon, noun)) return noun;
  }
  const infinitive = text.endsWith('er') || text.endsWith('el') ? `${text}n` : `${text}en`;
  return isKnownModifier(lexicon, infinitive) ? infinitive : undefined;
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
    } else if (
      modifier.length >= MIN_SOLE_KNOWN_PART_LENGTH &&
      head.length > MIN_HEAD_LENGTH &&
      !ENGLISH_SUFFIX.test(head)
    ) {
      withKnownModifier = [modifier, head];
    }
  }
  return withKnownHead ?? withKnownModifier ?? [];
}
