import ICAL from 'ical.js';

import { buildOfflineVCard } from '../model/offlineVCard';

const EMPTY_CARD = { name: 'Mara Lindqvist', role: null, company: null, phone: null, email: null, website: null };

function readProperty(fields, propertyName) {
  const vcard = new ICAL.Component(ICAL.parse(buildOfflineVCard({ ...EMPTY_CARD, ...fields })));
  return vcard.getFirstPropertyValue(propertyName);
}

it.each([
  ['name', 'fn', 'Weiß, Jörg; M.A. \\ Bonn'],
  ['company', 'org', 'Roth, Weiß; Partner'],
  ['role', 'title', 'ü'.repeat(60)],
  ['role', 'title', 'Founder; CEO, 🚀'.repeat(6)],
  ['phone', 'tel', '+49 341 555 0142'],
  ['email', 'email', 'mara@example.com'],
  ['website', 'url', 'https://northlight.example/team?page=1'],
])('parses back the %s', (fieldName, propertyName, value) => {
  expect(readProperty({ [fieldName]: value }, propertyName)).toBe(value);
});

it.each([
  ['Anna Maria Roth', ['Roth', 'Anna Maria']],
  ['Okonkwo', ['', 'Okonkwo']],
])('splits the name %s into family and given name', (name, expectedParts) => {
  expect(readProperty({ name }, 'n').slice(0, 2)).toEqual(expectedParts);
});

it('returns null when the values exceed what a QR code can show', () => {
  expect(buildOfflineVCard({ ...EMPTY_CARD, name: '名'.repeat(300), role: '役'.repeat(300) })).toBeNull();
});
