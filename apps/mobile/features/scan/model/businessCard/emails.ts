import type { CardField, CardLine } from './lines';
import { compactText, createWordSet, listWords } from './words';

const EMAIL_PATTERN = /[\p{L}\d][\p{L}\d._%+'-]*@(?:[\p{L}\d-]+\.)+\p{L}{2,}/gu;
const WEBSITE_PATTERN = /(?:https?:\/\/|www\. ?)\S+|(?<![\p{L}@.-])[a-z\d-]{4,}(?:\.[a-z]{2,})+(?:\/\S*)?(?!\S)/gu;

const GENERIC_DOMAIN_LABELS = createWordSet(`
  aol, bluewin, btinternet, co, com, example, facebook, fastmail, freenet, github, gmail, gmx, googlemail, hotmail
  icloud, instagram, linkedin, live, mail, me, orange, outlook, posteo, proton, protonmail, tonline, web, www, xing, yahoo`);

/** What the card's addresses reveal about the person and the company, as compact text. */
export interface OnlineIdentity {
  mailboxes: string[];
  domains: string[];
}

/** Undoes the spaces and misread characters that text recognition puts into addresses. */
function repairEmails(text: string): string {
  const textWithAtSign = text.replace(/ ?[([]at[)\]] ?|(?<=[a-z\d])©(?=[a-z\d])/gi, '@');
  if (!textWithAtSign.includes('@')) return text;
  return textWithAtSign
    .replace(/^(?:e-?mail|mail|e)(?: ?:|\.? ) ?(?!@)/i, '')
    .replace(/(?<=@[\p{L}\d]+) ?- ?(?=[\p{L}\d-]+\.\p{L})/gu, '-')
    .replace(/ ?@ ?(?=[\p{L}\d-]+(?: ?\.|,\p{L}))/gu, '@')
    .replace(/(@[\p{L}\d-]+)(?: ?\. ?|,)(?=\p{L}{2})/gu, '$1.')
    .replace(/(\.(?:co|com|ac|org)) ?\. ?(?=[a-z]{2}\b)/g, '$1.')
    .replace(/(?<=@\S+\.)[a-z]+[01][a-z01]*\b(?!\.)/g, (suffix) => suffix.replaceAll('0', 'o').replaceAll('1', 'l'))
    .replace(/^([a-z]+) ?\. ?(?=[a-z-]+@)/, '$1.');
}

export function findEmails(lines: CardLine[]): CardField[] {
  return lines.flatMap(({ text, index }) =>
    (repairEmails(text).match(EMAIL_PATTERN) ?? []).map((email) => ({
      value: email.toLowerCase(),
      lineIndexes: [index],
    })),
  );
}

/** Replaces email addresses, websites and handles with a separator. */
export function removeOnlineAddresses(text: string): string {
  return repairEmails(text)
    .replace(EMAIL_PATTERN, '|')
    .replace(WEBSITE_PATTERN, '|')
    .replace(/(?:www\.|@)\S+|\S+\.\w+\/\S+/gi, '|');
}

function getDomainName(address: string): string {
  const host = address.replace(/^.*(?:@|:\/\/)/, '').replace(/\/.*/, '');
  const labels = host.split('.').slice(0, -1);
  return compactText(labels.filter((label) => !GENERIC_DOMAIN_LABELS.has(compactText(label))).join(''));
}

export function findOnlineIdentity(lines: CardLine[]): OnlineIdentity {
  const emails = findEmails(lines).map((email) => email.value);
  const websites = lines.flatMap(({ text }) => (text.includes('@') ? [] : (text.match(WEBSITE_PATTERN) ?? [])));
  return {
    mailboxes: emails.map((email) => compactText(email.replace(/@.*/, ''))),
    domains: [...emails, ...websites].map(getDomainName).filter((domain) => domain.length > 1),
  };
}

const MIN_PREFIX_LENGTH = 4;

/** True when a domain spells the start of `text`, its initials or one of its longer words. */
export function matchesDomain(text: string, { domains }: OnlineIdentity): boolean {
  const words = listWords(text).map(compactText);
  const joinedWords = words.join('');
  const initials = words.map((word) => word.charAt(0)).join('');
  return domains.some(
    (domain) =>
      joinedWords.startsWith(domain) ||
      domain.startsWith(initials.length > 2 ? initials.slice(0, 3) : joinedWords) ||
      words.some((word) => word.length >= MIN_PREFIX_LENGTH && (domain.startsWith(word) || word.startsWith(domain))),
  );
}
