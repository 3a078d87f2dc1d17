import { describe, expect, it } from 'vitest';

import { interpretMessage } from '../interpretMessage';

function interpretText(text: string, previousQuestion: string | null = null) {
  return interpretMessage({ text, previousQuestion, locale: 'en' });
}

describe('intent', () => {
  it.each([
    'Who can help with bookkeeping?',
    'designer berlin',
    'Lena Kraus',
    'Lena from Leipzig',
    'I need a tax advisor',
    'need to find a lawyer',
    'the woman I met at the airport',
    'Remind me who sells bikes',
    "when is Lena's birthday",
    'Lena lives in Bonn?',
    'I want to give up cigarettes',
    'I freeze whenever I have to present to a big audience',
    'Half the sockets in the kitchen are dead',
    'Our AWS bill is huge',
    'call center',
    'record label',
    'Wen kenne ich in Köln',
    'Steuerberater Leipzig',
  ])('is search for "%s"', (text) => {
    expect(interpretText(text)).toMatchObject({ intent: 'search', question: text });
  });

  it.each([
    'Met Lena Kraus, tax advisor',
    'Met a roofer who needs a van',
    'remind me to call Lena on Friday',
    'Can you remind me to call Lena?',
    'Remember to call Lena',
    'remind me to book a table',
    'I need to call Lena tomorrow',
    "Lena's birthday is 3 May",
    'Lena is a tax advisor',
    'Will Harper needs an apprentice',
    'she is looking for a co-founder',
    'Lena sucht ein Büro',
    'Lena morgen anrufen',
    'Die Lena wohnt jetzt in Bonn',
  ])('is save for "%s"', (text) => {
    expect(interpretText(text)).toMatchObject({ intent: 'save', question: text });
  });

  it.each([
    ['Please remember that Lena likes jazz', 'Lena likes jazz'],
    ['Merk dir: Lena mag Jazz', 'Lena mag Jazz'],
    ['Notiere, dass Lena in Bonn wohnt', 'Lena in Bonn wohnt'],
  ])('drops the command from "%s"', (text, question) => {
    expect(interpretText(text)).toMatchObject({ intent: 'save', question });
  });
});

describe('needKind', () => {
  it.each([
    ['Who is looking for a designer?', 'seek'],
    ['Who do I know that needs funding?', 'seek'],
    ['Wer sucht ein Büro?', 'seek'],
    ['Who can help with hiring?', 'offer'],
    ["I'm looking for someone who designs logos", 'offer'],
    ['Who do I need for a patent?', 'offer'],
    ['Wen brauche ich für ein Patent?', 'offer'],
  ])('of "%s" is %s', (text, needKind) => {
    expect(interpretText(text).needKind).toBe(needKind);
  });
});

describe('a follow-up', () => {
  it.each([
    ['Who can help with taxes?', 'and in Berlin?', 'Who can help with taxes in Berlin?'],
    ['Wer macht Logos in Bonn?', 'und in Köln?', 'Wer macht Logos in Köln?'],
    ['Who is looking for lawyers in Bonn?', 'what about designers?', 'Who is looking for designers in Bonn?'],
    ['Who can help with taxes in Bonn?', 'what about Berlin?', 'Who can help with taxes in Berlin?'],
    ['Who can help with taxes?', 'and who sells bikes?', 'and who sells bikes?'],
    ['Who can help with taxes?', 'designer', 'designer'],
  ])('to "%s" turns "%s" into "%s"', (previousQuestion, text, question) => {
    expect(interpretText(text, previousQuestion).question).toBe(question);
  });

  it('keeps the need kind of the previous question', () => {
    expect(interpretText('and in Berlin?', 'Who needs a designer?').needKind).toBe('seek');
  });
});
