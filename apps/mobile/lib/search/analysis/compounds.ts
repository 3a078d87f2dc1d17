import type { Lexicon } from '../taxonomy/lexicon';
import { stemWord } from './stemming';

const MIN_PART_LENGTH = 3;
const MIN_HEAD_LENGTH = 4;
/** A shorter part next to an unknown one is too often a coincidence of letters. */
const MIN_SOLE_KNOWN_PART_LENGTH = 6;
const LINKING_ELEMENTS = ['', 's', 'n', 'en', 'es', 'e', 'er'];

const INFINITIVE_ENDINGS = ['en', 'n'];

function isKnownHead(lexicon: Lexicon, key: string): boolean {
  const stem = stemWord(key);
  return lexicon.termStems.has(stem) || lexicon.genericStems.has(stem) || lexicon.serviceWordsByStem.has(stem);
}

/** The known word in a modifier: a noun with a linking element ("hochzeits") or the root of a verb ("schwimm"). */
function findModifier(lexicon: Lexicon, text: string): string | undefined {
  const isKnown = (key: string): boolean =>
    key.length >= MIN_PART_LENGTH && (lexicon.stemsByKey.has(key) || lexicon.languages.has(key));
  for (const link of LINKING_ELEMENTS) {
    const noun = text.slice(0, text.length - link.length);
    if (text.endsWith(link) && isKnown(noun)) return noun;
  }
  return INFINITIVE_ENDINGS.map((ending) => text + ending).find(isKnown);
}

/** Splits a German compound into modifier and head, preferring two known parts, then a known head. */
export function splitCompound(lexicon: Lexicon, key: string): string[] {
  let withKnownHead: string[] | undefined;
  let withKnownModifier: string[] | undefined;
  for (let index = MIN_PART_LENGTH; index <= key.length - MIN_HEAD_LENGTH; index += 1) {
    const head = key.slice(index);
    const modifier = findModifier(lexicon, key.slice(0, index));
    if (isKnownHead(lexicon, head)) {
      if (modifier) return [modifier, head];
      if (head.length >= MIN_SOLE_KNOWN_PART_LENGTH && index > MIN_PART_LENGTH) {
        withKnownHead ??= [key.slice(0, index), head];
      }
    } else if (modifier && modifier.length >= MIN_SOLE_KNOWN_PART_LENGTH && head.length > MIN_HEAD_LENGTH) {
      withKnownModifier = [modifier, head];
    }
  }
  return withKnownHead ?? withKnownModifier ?? [];
}
