import type { ExtractCaptureInput, ExtractCaptureOutput } from '../../schemas';

import { findBirthdayClause } from './birthday';
import { type Clause, splitClauses } from './clauses';
import { findCompany } from './company';
import { findEmail, findPhone } from './contactDetails';
import { findName } from './name';
import { findNeeds, type Need } from './needs';
import { getSpanLine, getSpanText, type Note, parseNote, type Span } from './note';
import { findFamilyLocation, findHomeCity } from './places';
import { formatProperNoun, formatRole } from './words';
import { findRole } from './role';
import { findTaskClauses } from './task';
import { selectTask } from './taskFields';

/** In "needs a designer, a lawyer", the clause "a lawyer" does not describe the contact. */
function removeNeedContinuations(clauses: Clause[], needs: Need[]): Clause[] {
  const needIndexes = new Set(
    needs.flatMap(({ start, end }) => Array.from({ length: end - start }, (_item, offset) => start + offset)),
  );
  return clauses.filter((clause) => clause.kind !== 'plain' || !needIndexes.has(clause.start));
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
  const needs = findNeeds(note, clauses, name);
  const descriptions = removeNeedContinuations(clauses, needs);
  const role = findRole(note, descriptions, name);
  const company = findCompany(note, descriptions, name, role);
  const homeCity = findHomeCity(note, descriptions, needs, { name, role, company });
  const familyLocation = findFamilyLocation(note, descriptions);

  const seeks = needs.filter((need) => need.kind === 'seek');
  const offers = needs.filter((need) => need.kind === 'offer');

  return {
    person: {
      name: name ? formatProperNoun(note, name) : null,
      // In an uppercase note, a company may be an acronym.
      company: company && (note.isUppercase ? getSpanLine(note, company) : formatProperNoun(note, company)),
      role: role && formatRole(note, role),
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
    task: selectTask(note, taskClauses, name, input),
  };
}
