import fc from 'fast-check';
import ICAL from 'ical.js';
import { describe, expect, it } from 'vitest';

import { lineSchema } from '../../../core/fields';
import { buildVCard } from '../vcard';

function parseVCard(fields) {
  const text = buildVCard({ name: 'Mara Lindqvist', role: null, company: null, phones: [], emails: [], ...fields });
  return new ICAL.Component(ICAL.parse(text));
}

const lineArbitrary = fc
  .string({
    unit: fc.oneof(fc.constantFrom(...'\\;,:" n'), fc.string({ unit: 'grapheme', maxLength: 3 })),
    size: 'large',
  })
  .map((text) => lineSchema.safeParse(text.slice(0, 200)).data)
  .filter((line) => line !== undefined);

describe('buildVCard', () => {
  it('round-trips separators and a folded multi-byte value', () => {
    const vcard = parseVCard({ company: 'Roth, Weiß; Partner', role: 'ü'.repeat(60) });

    expect(vcard.getFirstPropertyValue('org')).toBe('Roth, Weiß; Partner');
    expect(vcard.getFirstPropertyValue('title')).toBe('ü'.repeat(60));
  });

  it('round-trips arbitrary text', () => {
    const property = fc.property(lineArbitrary, (line) => {
      const vcard = parseVCard({ name: line, role: line, company: line, emails: [line] });

      const values = ['fn', 'title', 'org', 'email'].map((name) => vcard.getFirstPropertyValue(name));
      expect(values).toEqual([line, line, line, line]);
    });

    fc.assert(property, { seed: 5, numRuns: 300 });
  });

  it('starts no property from a line break in a phone, email or website', () => {
    const value = 'x\r\nNOTE:injected';

    const vcard = parseVCard({ phones: [value], emails: [value], website: `https://example.com/${value}` });

    expect(vcard.hasProperty('note')).toBe(false);
  });

  it.each([
    ['Mara Lindqvist', ['Lindqvist', 'Mara', '', '', '']],
    ['Anna Maria Roth', ['Roth', 'Anna Maria', '', '', '']],
    ['Prof. Dr. Ida von der Heide', ['von der Heide', 'Ida', '', 'Prof. Dr.', '']],
    ['Drew Ingram', ['Ingram', 'Drew', '', '', '']],
    ['Okonkwo', ['', 'Okonkwo', '', '', '']],
  ])('splits the name %s', (name, expectedParts) => {
    expect(parseVCard({ name }).getFirstPropertyValue('n')).toEqual(expectedParts);
  });

  it('writes a birthday with its year', () => {
    const vcard = parseVCard({ birthday: { year: 1985, month: 5, day: 14 } });

    expect(vcard.getFirstPropertyValue('bday').toString()).toBe('1985-05-14');
  });

  it('marks the year of a birthday without one as omitted', () => {
    const birthday = parseVCard({ birthday: { month: 2, day: 29 } }).getFirstProperty('bday');

    expect(birthday.getFirstValue().toString()).toBe('1604-02-29');
    expect(birthday.getParameter('x-apple-omit-year')).toBe('1604');
  });
});
