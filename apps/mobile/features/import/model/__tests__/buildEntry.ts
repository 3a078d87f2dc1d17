import { randomUUID } from 'node:crypto';

export function buildEntry(overrides = {}) {
  const details = { company: null, role: null, phones: [], emails: [], city: null, birthday: null };
  return { id: randomUUID(), name: 'Ida Brandt', ...details, ...overrides };
}
