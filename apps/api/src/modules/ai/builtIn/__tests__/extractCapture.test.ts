import fastCheck from 'fast-check';
import { describe, expect, it } from 'vitest';

import { textSchema } from '../../../../core/fields';
import { extractCaptureOutputSchema } from '../../schemas';
import { extractCapture } from '../extraction/extractCapture';

const WEDNESDAY = '2027-01-13T09:00:00Z';

function extractFields(text: string, capturedAt = WEDNESDAY, timeZone = 'Europe/Berlin') {
  return extractCapture({ text, capturedAt, timeZone, locale: 'en' });
}

describe('name', () => {
  it.each([
    ['drops honorifics', 'Prof. Dr. Ulla Sandmann lehrt Physik', 'Ulla Sandmann'],
    ['keeps particles', 'Met Joris van der Berg today', 'Joris van der Berg'],
    ['ends before a company', 'Frau Özkan von der Sparkasse berät Gründer', 'Özkan'],
    ['keeps a particle after a middle name', 'Met Anna Friederike von Arnstedt', 'Anna Friederike von Arnstedt'],
    ['capitalizes dictation', "um so i met niall o'shea he needs a van", "Niall O'Shea"],
    ['skips the introducer', 'Rachel introduced me to Zebulon Pike', 'Zebulon Pike'],
    ['skips a possessor', "Dave's accountant, Lorna Pick, lives in York", 'Lorna Pick'],
    ['keeps a possessor who is the only person', "Lena's parents live in Bonn", 'Lena'],
    ['tells a German name from a city', 'In Kassel Özlem Acar kennengelernt', 'Özlem Acar'],
    ['keeps an occupational surname', 'met tom baker at the gym', 'Tom Baker'],
    ['begins with a particle after an honorific', 'Herr Dr. von Plessen sucht einen Verwalter', 'von Plessen'],
    ['follows a preposition and an honorific', 'Für Herrn Abendroth einen Raum buchen', 'Abendroth'],
    ['has a dictated surname after a middle name', 'met hyun woo lee he needs a shop', 'Hyun Woo Lee'],
    ['has a dictated surname before "is"', 'so ida berg mcgrath is a pharmacist', 'Ida Berg McGrath'],
    ['keeps someone who recommends a thing', 'Ida Brandt recommended a book', 'Ida Brandt'],
    ['is not in capitals', 'MET IDA BRANDT, PLUMBER', 'Ida Brandt'],
    ['is the object of a verb that takes a person', 'okay so tell wendeline about the job', 'Wendeline'],
    ['is the beneficiary of a task', 'Buy a present for Sakshi Malhotra', 'Sakshi Malhotra'],
    ['is the first of two objects', 'remind me to send oluchi the pictures', 'Oluchi'],
    ['follows a relative and a comma', "Ran into Dmitri's wife, Polina Arkhipova", 'Polina Arkhipova'],
    ['is null for a pronoun', 'she is looking for a co-founder', null],
    ['is null for a description', 'met a woman who sells garden furniture she needs a van', null],
  ])('%s', (_rule, text, name) => {
    expect(extractFields(text).person.name).toBe(name);
  });
});

describe('role and company', () => {
  it.each([
    ['Ida Brandt, head of sales at Nordlicht', 'head of sales', 'Nordlicht'],
    ['Ida Brandt / Nordlicht AB / CFO', 'CFO', 'Nordlicht AB'],
    ['ida brandt works for blue harbor as a test engineer', 'test engineer', 'Blue Harbor'],
    ['Ida Brandt ist Vertriebsleiterin bei der Roth GmbH & Co. KG', 'Vertriebsleiterin', 'Roth GmbH & Co. KG'],
    ['Met Emre, who is building his logistics startup Kargo', undefined, 'Kargo'],
    ['Frau Özkan von der Sparkasse', undefined, 'Sparkasse'],
    ["Nordlicht's new CFO, Ida Brandt", 'CFO', 'Nordlicht'],
    ["Tom's sister Ida Brandt is a roofer", 'roofer', undefined],
    ['ida is the ceo of umoya set up a meeting with her', 'CEO', 'Umoya'],
    ['Met Ida. Her assistant will be in touch', undefined, undefined],
    ['Met Ida Brandt, a perfumer from Grasse', 'perfumer', undefined],
    ['MET IDA BRANDT, UX DESIGNER AT SAP', 'UX designer', 'SAP'],
    ['Ida used to be a banker, now a saddler', 'saddler', undefined],
    ['Met Ida at Slush, her husband is a dentist', undefined, undefined],
  ])('reads "%s"', (text, role, company) => {
    expect(extractFields(text).person).toEqual({ name: expect.any(String), role, company });
  });
});

describe('seeks', () => {
  it.each([
    ['splits a list', 'Ida needs a CFO, lab space and an office', ['needs a CFO', 'lab space', 'an office']],
    ['keeps a relative clause', 'Ida needs a printer that does small runs', ['needs a printer that does small runs']],
    ['reads a final German verb', 'Ein Maler, der eine Werkstatt sucht', ['eine Werkstatt sucht']],
    ['reads a contrast', 'Ida sucht keine Wohnung mehr, sondern ein Büro', ['ein Büro']],
    ['reads a trailing cue', 'Ida Brandt - Raum gesucht', ['Raum gesucht']],
    ['omits a negated need', "Ida isn't looking for investors", []],
    ["omits the owner's need", 'Met Ida. I need a designer', []],
    ["omits a relative's need", 'Met Ida. Her husband is looking for a job', []],
    ['ends at an emoji', 'Ida needs a nanny ❤️ great evening', ['needs a nanny']],
    ['ends before a task', 'ida needs a nanny call her tomorrow', ['needs a nanny']],
  ])('%s', (_rule, text, seeks) => {
    expect(extractFields(text).seeks).toEqual(seeks);
  });
});

describe('offers', () => {
  it.each([
    ['counts a profession', 'Ida Brandt ist Steuerberaterin', ['Steuerberaterin']],
    ['omits a position', 'Ida Brandt, CEO of Nordlicht', []],
    ['omits a profession that is sought', 'Ida needs a designer, a lawyer', []],
    ['reads an unlisted verb', 'Met Ida, she breeds horses', ['breeds horses']],
    ['reads availability', 'Ida has six desks to sublet', ['has six desks to sublet']],
    ['reads shorthand', 'Ida Brandt - SEO consulting', ['SEO consulting']],
  ])('%s', (_rule, text, offers) => {
    expect(extractFields(text).offers).toEqual(offers);
  });
});

describe('facts', () => {
  it.each([
    ['Met Ida in Lisbon', {}],
    ['Met Ida in Lisbon, she lives in Cardiff', { homeCity: 'Cardiff' }],
    ['Ida ist von Kiel nach Husum gezogen', { homeCity: 'Husum' }],
    ['ida lives in leeds no sorry in york', { homeCity: 'York' }],
    ['Her parents live in Da Nang', { familyLocation: 'Da Nang' }],
    ["Ida's birthday is 29 February", { birthday: { month: 2, day: 29 } }],
    ['ida hat am dritten mai geburtstag', { birthday: { month: 5, day: 3 } }],
    ['Ida, geb. 14.05.1985', { birthday: { month: 5, day: 14, year: 1985 } }],
    ["Her son's birthday is 3 May", {}],
    ['Buy Ida a birthday present by 3 May', {}],
    ['Ida, phone +49 171 2345678, email ida@example.com', { phone: '+49 171 2345678', email: 'ida@example.com' }],
  ])('reads "%s"', (text, facts) => {
    expect(extractFields(text).facts).toEqual(facts);
  });
});

describe('task', () => {
  it.each([
    ['remind me to call Lena on Friday', 'call', '2027-01-15'],
    ['Call April on Wednesday', 'call', '2027-01-20'],
    ['Drop Ida an email on the 5th', 'send', '2027-02-05'],
    ['Ida Brandt, f/u 2wks', 'followUp', '2027-01-27'],
    ["Book a table for Friday's lunch by tomorrow", 'other', '2027-01-14'],
    ['Ich soll Ida übermorgen das Angebot schicken', 'send', '2027-01-15'],
    ['Bei Ida Ende Januar nachhaken', 'followUp', '2027-01-31'],
    ['Tomorrow morning, ring Ida', 'call', '2027-01-14'],
    ['Need to send Ida the slides', 'send', undefined],
  ])('reads "%s"', (text, kind, dueAt) => {
    expect(extractFields(text).task).toEqual({ kind, dueAt, title: expect.any(String) });
  });

  it.each([
    'Video call with Ida today',
    'Ida will call me on Friday',
    'Ida wants to book a venue',
    'No need to follow up',
  ])('finds none in "%s"', (text) => {
    expect(extractFields(text).task).toBeUndefined();
  });

  it('has a title without the reminder phrase', () => {
    expect(extractFields('remind me to call Lena on Friday').task?.title).toBe('Call Lena');
  });

  it("counts from the capture's date in its time zone", () => {
    expect(extractFields('Call Ida tomorrow', '2027-06-23T20:00:00Z', 'Pacific/Auckland').task?.dueAt).toBe(
      '2027-06-25',
    );
  });

  it.each([
    ['Europe/London', '2027-03-04'],
    ['America/Chicago', '2027-04-03'],
  ])('reads 4/3 as people in %s write it', (timeZone, dueAt) => {
    expect(extractFields('Call Ida on 4/3', WEDNESDAY, timeZone).task?.dueAt).toBe(dueAt);
  });
});

it('gives valid, verbatim output for any text', () => {
  const words = `Met Ida von Brandt Dr. needs sucht offers has spare keine sondern a and , . : ( 's who der her family lives
    in at Bonn CEO of call remind me to anrufen by 31.2. 99999 weeks birthday May 3 needed @ + 0171 2345678 İ ß 😀 \t`;
  const word = fastCheck.oneof(
    { arbitrary: fastCheck.constantFrom(...words.split(' ')), weight: 8 },
    { arbitrary: fastCheck.string({ unit: 'binary', maxLength: 4 }), weight: 1 },
    { arbitrary: fastCheck.constant('Ü'.repeat(320)), weight: 1 },
  );
  const text = fastCheck
    .array(word, { minLength: 1, maxLength: 30, size: 'max' })
    .map((parts) => parts.join(' ').trim())
    .filter((value) => textSchema.safeParse(value).success);

  fastCheck.assert(
    fastCheck.property(text, (value) => {
      const output = extractFields(value);

      expect(extractCaptureOutputSchema.parse(output)).toEqual(output);
      expect([...output.seeks, ...output.offers].filter((sentence) => !value.includes(sentence))).toEqual([]);
    }),
    { seed: 1, numRuns: 500 },
  );
});
