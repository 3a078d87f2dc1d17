import { hasEnding, isWord, type Token } from '../text/tokens';
import type { PhraseMatch } from '../text/PhraseTable';
import { POSITION_CONTEXTS, PROFESSION_ENDINGS, ROLE_NOUNS, SERVICE_ENDINGS } from '../vocabulary/professions';

export type RoleKind = 'position' | 'profession';

const MIN_COMPOUND_HEAD_LENGTH = 4;
const MIN_COMPOUND_MODIFIER_LENGTH = 3;
const MIN_STEM_LENGTH = 2;
const MAX_WORD_LENGTH = 40;

function getWordKind(token: Token, key: string): RoleKind | undefined {
  return ROLE_NOUNS.matchAt([{ ...token, key }], 0)?.value;
}

/** Looks up the word, its German masculine form, and then their ever shorter endings: "Steuerberaterin" → "berater". */
function getCompoundKind(token: Token): RoleKind | undefined {
  const forms = [token.key, token.key.replace(/(?<=.{4})in$/, ''), token.key.replace(/(?<=[aeo][fnt]|nt|st)en$/, '')];
  for (let offset = 0; offset <= token.key.length - MIN_COMPOUND_HEAD_LENGTH; offset += 1) {
    if (offset > 0 && offset < MIN_COMPOUND_MODIFIER_LENGTH) continue;
    const heads = forms.map((form) => form.slice(offset)).filter((head) => head.length >= MIN_COMPOUND_HEAD_LENGTH);
    const kind = heads.map((head) => getWordKind(token, head)).find(Boolean);
    if (kind) return kind;
  }
  const isProfession = PROFESSION_ENDINGS.some((ending) => token.key.slice(MIN_STEM_LENGTH).endsWith(ending));
  return isProfession ? 'profession' : undefined;
}

/** Matches the head word of a role at `start`. */
export function matchRoleNoun(tokens: Token[], start: number): PhraseMatch<RoleKind> | undefined {
  const token = tokens[start];
  if (POSITION_CONTEXTS.matchAt(tokens, start)) return { value: 'position', start, end: start + 1 };

  const listed = ROLE_NOUNS.matchAt(tokens, start);
  if (listed || !isWord(token) || token.key.length > MAX_WORD_LENGTH) return listed;

  const value = getCompoundKind(token);
  return value && { value, start, end: start + 1 };
}

export function isService(token: Token | undefined): boolean {
  return hasEnding(token, SERVICE_ENDINGS);
}
