import type { ExtractCaptureInput, ExtractCaptureOutput } from '../../schemas';
import { parseDueDate } from '../text/dates';
import { findBirthdayClause } from './birthday';
import { getSubject, splitClauses } from './clauses';
import { findCompany } from './company';
import { findEmail, findPhone } from './contactDetails';
import { findName } from './name';
import { findNeeds } from './needs';
import { getSpanLine, getSpanText, type Note, parseNote, type Span } from './note';
import { findFamilyLocation, findHomeCity } from './places';
import { formatProperNoun } from './properNouns';
import { findRole } from './role';
import { findTaskClauses, type TaskClause } from './task';

function buildTask(note: Note, clause: TaskClause, input: ExtractCaptureInput): ExtractCaptureOutput['task'] {
  const title = getSpanLine(note, { start: clause.titleStart, end: clause.end });
  if (!title) return undefined;
  return {
    kind: clause.kind,
    title: title.replace(/^[a-zäöü]/, (letter) => letter.toUpperCase()),
    dueAt: parseDueDate(note.tokens.slice(clause.start, clause.end), input.capturedAt, input.timeZone),
  };
}

function listSentences(note: Note, spans: Span[]): string[] {
  return [...new Set(spans.map((span) => getSpanText(note, span)))];
}

/** Extracts the fields of a capture by rules, in English and German. */
export function extractCapture(input: ExtractCaptureInput): ExtractCaptureOutput {
  const note = parseNote(input.text);
  const name = findName(note);
  const birthdayClause = findBirthdayClause(note, input.timeZone);
  const taskClauses = findTaskClauses(note, name);

  const clauses = splitClauses(note, name, birthdayClause ? [...taskClauses, birthdayClause] : taskClauses);
  const { needs, otherClauses } = findNeeds(note, clauses, name);
  const contactClauses = otherClauses.filter(
    (clause, index) => getSubject(note, clause, otherClauses[index - 1]) === 'contact',
  );
  const role = findRole(note, contactClauses, name);
  const company = findCompany(note, contactClauses, name, role);
  const homeCity = findHomeCity(note, otherClauses, needs, { name, role, company });
  const familyLocation = findFamilyLocation(note, otherClauses);

  const seeks = needs.filter((need) => need.kind === 'seek');
  const offers = needs.filter((need) => need.kind === 'offer' && !(company && need.start + 1 === company.start));
  const tasks = taskClauses.slice(0, 3).map((clause) => buildTask(note, clause, input));

  return {
    person: {
      name: name ? formatProperNoun(note, name) : null,
      company: company && formatProperNoun(note, company),
      role: role && getSpanLine(note, role),
    },
    seeks: listSentences(note, seeks),
    offers: listSentences(note, role?.kind === 'profession' ? [role, ...offers] : offers),
    facts: {
      homeCity: homeCity && formatProperNoun(note, homeCity),
      familyLocation: familyLocation && formatProperNoun(note, familyLocation),
      birthday: birthdayClause?.birthday,
      phone: findPhone(note),
      email: findEmail(note),
    },
    task: tasks.find((task) => task?.dueAt) ?? tasks[0],
  };
}
