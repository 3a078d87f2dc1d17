import { array, assert, constantFrom, nat, oneof, option, property, record, string } from 'fast-check';

import { SAMPLE_CARD_LINES } from '@/dev/fakes/sampleCard';

import { parseBusinessCard } from '../parseBusinessCard';

/** Stacks the lines; a line is its text, or its text and height. */
function parseLines(lines, region = 'DE') {
  let top = 0;
  const textLines = lines.map((line) => {
    const [text, height] = typeof line === 'string' ? [line, 30] : line;
    const frame = { top, left: 0, width: 500, height };
    top += height + 10;
    return { text, frame };
  });
  return parseBusinessCard(textLines, region);
}

it('reads every field of a card and returns the remaining lines', () => {
  expect(parseBusinessCard(SAMPLE_CARD_LINES, 'US')).toEqual({
    name: 'Lena Kraus',
    company: 'Kraus & Partner',
    role: 'Tax Advisor',
    phones: ['+493415550142'],
    emails: ['lena@kraus.example'],
    city: 'Leipzig',
    unassignedLines: ['Steuerberatung'],
  });
});

it('reads a card without frames', () => {
  const lines = ['Kumo Labs Inc.', 'Ben Sato', 'CTO'].map((text) => ({ text }));

  expect(parseBusinessCard(lines, undefined)).toMatchObject({
    name: 'Ben Sato',
    role: 'CTO',
    company: 'Kumo Labs Inc.',
  });
});

describe('name', () => {
  it.each([
    ['Prof. Dr.-Ing. Ida Brandt', 'Ida Brandt'],
    ['Ida Brandt, MBA', 'Ida Brandt'],
    ['Ida Brandt (she/her)', 'Ida Brandt'],
    ['Ida Brandt MBBS MRCGP', 'Ida Brandt'],
    ['Li Wen Ma', 'Li Wen Ma'],
    ['BRANDT, Ida', 'Ida Brandt'],
    ['I D A  B R A N D T', 'Ida Brandt'],
    ['JORIS VAN DEN BERG', 'Joris van den Berg'],
    ["SEAN O'NEILL-MCKAY", "Sean O'Neill-McKay"],
  ])('reads "%s" as "%s"', (text, expected) => {
    expect(parseLines([text, 'Director']).name).toBe(expected);
  });

  it('joins a name that wraps onto a second line', () => {
    expect(parseLines([['Oyelaran', 80], ['Adeyemi', 80], 'Director', 'a@b.example', '030 555012']).name).toBe(
      'Oyelaran Adeyemi',
    );
  });

  it('prefers the line that the mailbox spells', () => {
    expect(parseLines([['Harlow Finch', 80], 'Ngozi Eze', 'neze@harlowfinch.example']).name).toBe('Ngozi Eze');
  });

  it('is null on a card without a person', () => {
    expect(parseLines([['Sunrise Auto Glass', 80], 'We come to you!']).name).toBeNull();
  });
});

describe('role and company', () => {
  it.each([
    [['Ida Brandt, CEO'], 'CEO', null],
    [[['NORTHSTAR', 90], 'LOGISTICS', 'Ida Brandt', 'Owner'], 'Owner', 'Northstar Logistics'],
    [['Ida Brandt, MD', 'Cardiology'], 'Cardiology', null],
    [['Ida Brandt', 'Product Owner at Paketwerk'], 'Product Owner', 'Paketwerk'],
    [['Ida Brandt', 'Head of', 'Logistics'], 'Head of Logistics', null],
    [['Ida Brandt', 'Vertriebsleiterin', 'Elbe GmbH | Kai 2 | 20457 Hamburg'], 'Vertriebsleiterin', 'Elbe GmbH'],
    [[['ELBE', 90], 'Ida Brandt', 'Owner', 'Elbe Logistik GmbH'], 'Owner', 'Elbe Logistik GmbH'],
    [['Ida Brandt', 'Coach', ['Lead with clarity and courage', 45]], 'Coach', null],
  ])('reads %j', (lines, role, company) => {
    expect(parseLines(lines)).toMatchObject({ role, company });
  });
});

describe('phones', () => {
  it.each([
    ['Tel. +49 (0)30 555 0142', ['+49305550142']],
    ['0049 30 555O142', ['+49305550142']],
    ['T 030 5550142 F 030 5550143', ['+49305550142']],
    ['030 5550142 fax | 030 5550143 office', ['+49305550143']],
    ['Tel./Fax 030 5550142', ['+49305550142']],
    ['030 5550142 / 0171 5550143', ['+49305550142', '+491715550143']],
    ['Mo-Fr 08.30-18.30', []],
    ['IBAN DE02 1203 0000 0000 2020 51', []],
    ['Steuer-Nr. 0214/205/01873', []],
  ])('reads "%s" as %j', (text, expected) => {
    expect(parseLines([text]).phones).toEqual(expected);
  });

  it('applies the country of another number on the card', () => {
    expect(parseLines(['+44 20 7946 0321', 'M 07400 123456']).phones).toEqual(['+442079460321', '+447400123456']);
  });

  it('applies the country of the address', () => {
    expect(parseLines(['Austin, TX 78701', '(512) 555-0163']).phones).toEqual(['+15125550163']);
  });

  it('completes a second number that omits the area code', () => {
    expect(parseLines(['044 2555 0142 / 2555 0143'], 'IN').phones).toEqual(['+914425550142', '+914425550143']);
  });

  it('keeps a number as printed when the country is unknown', () => {
    expect(parseBusinessCard([{ text: '030 5550142' }], undefined).phones).toEqual(['030 5550142']);
  });

  it('leaves out a number whose fax label is in another column', () => {
    const frame = { top: 0, width: 80, height: 30 };
    const lines = [
      { text: 'Fax', frame: { ...frame, left: 0 } },
      { text: '030 5550143', frame: { ...frame, left: 200 } },
    ];

    expect(parseBusinessCard(lines, 'DE').phones).toEqual([]);
  });
});

it.each(['E-Mail: Ida@Brandt.example', 'ida @ brandt. example', 'ida(at)brandt.example', 'ida@brandt,example'])(
  'reads the email address in "%s"',
  (text) => {
    expect(parseLines([text]).emails).toEqual(['ida@brandt.example']);
  },
);

it.each([
  [['Am Anger 4, D-83646 Bad Tölz'], 'Bad Tölz'],
  [['3024 EA Rotterdam'], 'Rotterdam'],
  [['44000 NANTES Cedex 1'], 'Nantes'],
  [['1900 Peachwood Commons', 'Marietta, GA 30060'], 'Marietta'],
  [['Saffron Walden', 'Essex CB10 1HQ'], 'Saffron Walden'],
  [['Bozeman, Montana'], 'Bozeman'],
  [['Albany, New York 12207'], 'Albany'],
  [['New York, NY 10005'], 'New York'],
  [['Established 1998'], null],
  [['Ida Brandt', '0151 - 555 01 42'], null],
])('reads the city in %j', (lines, expected) => {
  expect(parseLines(lines).city).toBe(expected);
});

it('leaves oversized input unassigned', () => {
  const lines = Array.from({ length: 1000 }, () => ({ text: 'Ida 1@ '.repeat(1000) }));

  expect(parseBusinessCard(lines, 'DE').unassignedLines).toHaveLength(1000);
});

it('reads a card whose lines hold thousands of separators', () => {
  const separatorLines = Array.from({ length: 50 }, () => 'Ab|'.repeat(60));

  expect(parseLines(['Ida Brandt', 'Owner', ...separatorLines]).name).toBe('Ida Brandt');
});

it('returns trimmed, non-empty values for arbitrary lines', () => {
  const token = constantFrom(
    'Ida',
    'Dr.',
    'CEO',
    'GmbH',
    'of',
    '@',
    'a.example',
    '+49',
    '030',
    '55501',
    'Bonn',
    'CA',
    '|',
    ',',
    '(',
    ')',
    '-',
  );
  const text = oneof(
    string({ unit: 'binary' }),
    array(token).map((tokens) => tokens.join(' ')),
  );
  const frame = option(record({ top: nat(500), left: nat(500), width: nat(500), height: nat(99) }), { nil: undefined });

  assert(
    property(array(record({ text, frame })), constantFrom('DE', 'us', '419', undefined), (lines, region) => {
      const values = Object.values(parseBusinessCard(lines, region)).flat();

      expect(values.filter((value) => value !== null && (value === '' || value !== value.trim()))).toEqual([]);
    }),
    { seed: 1, numRuns: 300 },
  );
});
