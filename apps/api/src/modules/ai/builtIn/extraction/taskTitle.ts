import type { ExtractCaptureInput } from '../../schemas';
import { isBoundary, isWord, removeZuInfix, skipTokens, skipTokensBackward, type Token } from '../text/tokens';
import { DISCOURSE_WORDS, PREPOSITIONS } from '../vocabulary/grammar';
import { CLAUSE_FINAL_TASK_VERBS, DOCUMENTS, TASK_OBJECTS, TASK_PHRASES, TASK_VERBS } from '../vocabulary/taskCues';
import {
  CONTACT_PRONOUNS,
  RECIPIENT_VERBS,
  SEND_TITLES,
  STANDARD_TITLES,
  THING_PRONOUNS,
  TOPIC_LINKS,
  VERB_PARTICLES,
} from '../vocabulary/taskTitles';
import { isFirstName } from './nameCandidates';
import { formatLine, isInSpan, type Note, type Span } from './note';
import type { TaskClause } from './taskBounds';
import { formatProperNoun, isFunctionWord, isLinkWord } from './words';

type Locale = ExtractCaptureInput['locale'];

const VERB_TABLES = [TASK_PHRASES, TASK_VERBS, CLAUSE_FINAL_TASK_VERBS, TASK_OBJECTS];

function isFiller(token: Token): boolean {
  return isBoundary(token) || isLinkWord(token);
}

/** Omits fillers, and keeps the note's spacing between tokens that were adjacent in it. */
function joinTokens(tokens: Token[]): string {
  return tokens
    .slice(skipTokens(tokens, 0, isFiller), skipTokensBackward(tokens, tokens.length, isFiller))
    .filter((token) => !DISCOURSE_WORDS.hasWord(token))
    .map((token, index, words) => (token.start === words[index - 1]?.end ? token.text : ` ${token.text}`))
    .join('')
    .trimStart();
}

/** "das Angebot zu schicken" becomes "das Angebot schicken", and "anzurufen" becomes "anrufen". */
function removeInfinitiveMarkers(words: Token[]): Token[] {
  return words
    .filter((word, index) => word.key !== 'zu' || !CLAUSE_FINAL_TASK_VERBS.hasWord(words[index + 1]))
    .map((word) => (CLAUSE_FINAL_TASK_VERBS.hasWord(word) ? { ...word, text: removeZuInfix(word.text) } : word));
}

/** "her" is possessive in "return her book", but not in "send her slides" or "ask her about it". */
function isPossessive(words: Token[], index: number): boolean {
  const next = words[index + 1];
  const isRecipient =
    TASK_VERBS.matchBefore(words, index)?.value === 'send' || RECIPIENT_VERBS.hasWord(words[index - 1]);
  const precedesNoun = isWord(next) && !isFunctionWord(next) && !VERB_PARTICLES.hasWord(next);
  return words[index]?.key === 'his' || (words[index]?.key === 'her' && precedesNoun && !isRecipient);
}

function replaceContactPronoun(words: Token[], contactName: string): Token[] {
  const pronounIndex = words.findIndex((word) => CONTACT_PRONOUNS.hasWord(word));
  const text = isPossessive(words, pronounIndex) ? `${contactName}'s` : contactName;
  return words.map((word, index) => (index === pronounIndex ? { ...word, text } : word));
}

/** In "she wants the deck, I'll send it", "it" is the document that was named last. */
function replaceThingPronoun(words: Token[], tokensBefore: Token[]): Token[] {
  const document = DOCUMENTS.matchAll(tokensBefore).at(-1);
  const pronounIndex = TASK_VERBS.matchAll(words)[0]?.end ?? words.length;
  const next = words[pronounIndex + 1];
  // "that" is a determiner in "send that article", and "them" a recipient in "send them the deck".
  const isPronoun = THING_PRONOUNS.hasWord(words[pronounIndex]) && (isBoundary(next) || PREPOSITIONS.hasWord(next));
  if (!document || !isPronoun) return words;
  const text = `the ${joinTokens(tokensBefore.slice(document.start, document.end))}`;
  return words.map((word, index) => (index === pronounIndex ? { ...word, text } : word));
}

/** True for "give her a ring" and "f/u", which say no more than the task's kind and person. */
function isBareInstruction(words: Token[], nameToken: Token | undefined): boolean {
  const verbs = VERB_TABLES.flatMap((table) => table.matchAll(words));
  return words.every((word, index) => {
    const isPerson = word.start === nameToken?.start;
    const isVerb = VERB_PARTICLES.hasWord(word) || verbs.some((verb) => isInSpan(verb, index));
    return isPerson || isVerb || isBoundary(word) || isFunctionWord(word);
  });
}

/** Returns the title's tokens without the due date. The name becomes one capitalized token. */
function listTitleWords(note: Note, title: Span, dueDateSpans: Span[], name: Span | undefined): Token[] {
  return note.tokens.slice(title.start, title.end).flatMap((token, offset) => {
    const index = title.start + offset;
    if (index === name?.start) {
      return { ...token, text: formatProperNoun(note, name), end: note.tokens[name.end - 1]?.end ?? token.end };
    }
    if ([name, ...dueDateSpans].some((span) => isInSpan(span, index))) return [];
    return note.isUppercase ? { ...token, text: token.text.toLowerCase() } : token;
  });
}

/** A name that the title itself spells out stays whole. Otherwise a known given name is enough. */
function getContactName(note: Note, name: Span, title: Span): string {
  const isShortened = !isInSpan(title, name.start) && isFirstName(note, name.start);
  return formatProperNoun(note, isShortened ? { start: name.start, end: name.start + 1 } : name);
}

/** Returns what a bare instruction is about ("about the lease", "3pm"), or undefined when it is not bare. */
function findTopic(words: Token[], nameToken: Token | undefined): Token[] | undefined {
  const topicIndex = skipTokens(words, 0, (word) => !TOPIC_LINKS.hasWord(word) && !/^\d/.test(word.key));
  if (!isBareInstruction(words.slice(0, topicIndex), nameToken)) return undefined;
  const topic = words.slice(topicIndex).filter((word) => !CLAUSE_FINAL_TASK_VERBS.hasWord(word));
  return isBareInstruction(topic, nameToken) ? [] : topic;
}

function composeTitle(note: Note, clause: TaskClause, words: Token[], name: Span | undefined, locale: Locale): string {
  const hasVerb = VERB_TABLES.some((table) => table.matchAll(words).length > 0);
  if (clause.kind === 'send' && !hasVerb) return SEND_TITLES[locale](joinTokens(words));
  if (!name) return joinTokens(words);

  const title = { start: clause.titleStart, end: clause.end };
  const contactName = getContactName(note, name, title);
  const standardTitle = STANDARD_TITLES[locale][clause.kind]?.(contactName);
  const topic = findTopic(words, note.tokens[name.start]);
  if (standardTitle && topic) return `${standardTitle} ${joinTokens(topic)}`;
  return joinTokens(isInSpan(title, name.start) ? words : replaceContactPronoun(words, contactName));
}

/** Returns a title that still reads well days later: without its due date, and with a name for a pronoun. */
export function buildTitle(
  note: Note,
  clause: TaskClause,
  dueDateSpans: Span[],
  name: Span | undefined,
  locale: Locale,
): string {
  const titleWords = listTitleWords(note, { start: clause.titleStart, end: clause.end }, dueDateSpans, name);
  const words = replaceThingPronoun(removeInfinitiveMarkers(titleWords), note.tokens.slice(0, clause.start));
  const title = formatLine(composeTitle(note, clause, words, name, locale));
  return title.replace(/^[a-zäöü]/, (letter) => letter.toUpperCase());
}
