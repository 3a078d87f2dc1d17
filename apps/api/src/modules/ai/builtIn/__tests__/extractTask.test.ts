import { describe, expect, it } from 'vitest';

import { extractCapture } from '../extraction/extractCapture';

const WEDNESDAY = '2027-01-13T09:00:00Z';

function extractTask(text: string, locale: 'en' | 'de' = 'en') {
  return extractCapture({ text, capturedAt: WEDNESDAY, timeZone: 'Europe/Berlin', locale }).task;
}

describe('kind', () => {
  it.each([
    ['a document makes a general verb a transfer', 'I need to get the contract to Ida', 'send'],
    ['a document from the contact is no transfer', 'I need to get a quote from Ida', 'other'],
    ['a phrase outranks a general verb', 'Schedule a follow-up call with Ida', 'call'],
    ['a reminder of a person is a follow-up', 'erinner mich morgen an Ole', 'followUp'],
    ['a noun with a future date is a task', 'Ida Brandt, short email by Friday', 'send'],
    ['a verb outranks a noun', 'Ida Brandt: invoice due 31 Jan, call her 25 Jan', 'call'],
    ["the contact's expectation is a task", 'Ida is expecting my call', 'call'],
    ["a promise after a meeting is the owner's", 'Met Ida and promised to call', 'call'],
    ["a plan with the contact as object is the owner's", 'Ida needs a van and will call her on Friday', 'call'],
    ['"ich" may precede its verb', 'Ida sucht ein Büro. Ich frage morgen meinen Onkel', 'other'],
    ['"ich" may follow its verb', 'ida ist hebamme der schick ich morgen die adresse', 'send'],
    ['"zu" may stand inside a German verb', 'Nicht vergessen, die Folien rüberzuschicken', 'send'],
    ["a task may follow the contact's own plan", 'ida will einen kurs buchen in drei tagen nachhaken', 'followUp'],
  ])('%s', (_rule, text, kind) => {
    expect(extractTask(text)?.kind).toBe(kind);
  });

  it.each([
    ["the contact's promise", 'Ida Brandt promised to email the draft by Thursday'],
    ['a plan after an apposition', 'Ida Brandt, a potter, will send a price list by Friday'],
    ['a plan after a conjunction', 'Met Ida. She is a potter and will call on Friday'],
    ["a plan of the contact's staff", 'Met Ida. Her team will send the contract in a week'],
    ['a promised answer', "Met Ida. She'll let me know by Monday"],
    ['a spoken plan', "met ida she's gonna send the deck tomorrow"],
    ['a German plan', 'Ida Brandt will nächste Woche ein Angebot schicken'],
    ['a German promise', 'Ida Brandt hat versprochen, am Montag anzurufen'],
    ['a negated instruction', "Don't call Ida before March"],
  ])('is absent for %s', (_rule, text) => {
    expect(extractTask(text)).toBeUndefined();
  });
});

describe('due date', () => {
  it.each([
    ['Call Ida early next week', '2027-01-18'],
    ['Call Ida next week on Thursday', '2027-01-21'],
    ['Call Ida mid-February', '2027-02-15'],
    ['Call Ida in 3d', '2027-01-16'],
    ['Call Ida 3 Feb 10:30', '2027-02-03'],
    ['call ida on the twentieth about the lease', '2027-01-20'],
    ['call ida on thursday no wait friday', '2027-01-15'],
    ['Ida Brandt, WV KW 5', '2027-02-01'],
    ['Ida Brandt: Muster schicken, nächste Woche', '2027-01-20'],
    ['Ida is back on 25 January, so call her then', '2027-01-25'],
    ['If I hear nothing by the 20th, call Ida', '2027-01-20'],
    ['Send Ida my rates. She needs them by Friday', '2027-01-15'],
    ['Call Ida. She needs a flat by March', undefined],
    ['Met Ida on Monday. Call her', undefined],
    ['Follow up with Ida on 2 leads', undefined],
  ])('of "%s" is %s', (text, dueAt) => {
    expect(extractTask(text)).toMatchObject({ dueAt });
  });
});

describe('title', () => {
  it.each([
    ['drops a date in the middle', 'Call Ida tomorrow about the lease', 'Call Ida about the lease'],
    ['keeps the word before a deadline', 'Buy a ticket for demo day by Friday', 'Buy a ticket for demo day'],
    ['keeps a count after the date', 'Send Ida on Friday two lamps', 'Send Ida two lamps'],
    ['names the recipient', 'Met Jonas Roth. Send him the deck by Friday', 'Send Jonas the deck'],
    ['names the possessor', 'Met Ida. I must return her book', "Return Ida's book"],
    ['tells the recipient from a possessor', 'Met Ida. I must give her feedback', 'Give Ida feedback'],
    ['names the document', "Ida wants the deck. I'll send it to her", 'Send the deck to Ida'],
    ['spells out shorthand', 'Ida Brandt, f/u Fri re pilot', 'Follow up with Ida re pilot'],
    ['adds a missing verb', 'Ida Brandt - deck by Friday', 'Send deck'],
    ['omits the promise', "i promised ida i'd send her the slides", 'Send Ida the slides'],
    ['is not in capitals', 'CALL IDA BRANDT ON FRIDAY ABOUT THE LEASE', 'Call Ida Brandt about the lease'],
  ])('%s', (_rule, text, title) => {
    expect(extractTask(text)?.title).toBe(title);
  });

  it.each([
    ['erinnere mich daran, Jonas morgen das Angebot zu schicken', 'Jonas das Angebot schicken'],
    ['Ida Brandt sucht ein Büro. Ich rufe sie am Montag an', 'Ida anrufen'],
  ])('of "%s" ends in a bare infinitive', (text, title) => {
    expect(extractTask(text, 'de')?.title).toBe(title);
  });
});
