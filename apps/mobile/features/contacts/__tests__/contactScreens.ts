import { act, screen, waitFor } from 'expo-router/testing-library';

import { buildContact, buildCreateOperation } from '@/test/builders';
import { renderApp } from '@/test/renderApp';

const UNDO_PERIOD_UPPER_BOUND_MS = 15_000;

export const LENA = buildContact({ name: 'Lena Kraus', role: 'Tax advisor', homeCity: 'Leipzig' });

/** Renders `path` with Lena Kraus and her `notes` and `needs` already synced. */
export function renderWithLena({ path = `/contact/${LENA.id}`, fields = {}, notes = [], needs = [], ...options } = {}) {
  const operations = [
    buildCreateOperation('contact', { ...LENA, ...fields }),
    ...notes.map((note) => buildCreateOperation('note', { ...note, contactId: LENA.id })),
    ...needs.map((need) => buildCreateOperation('need', { ...need, contactId: LENA.id })),
  ];
  return renderApp({ path, operations, ...options });
}

export async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', { name }));
}

export async function replaceText(user, label, text) {
  await user.paste(await screen.findByLabelText(label), text);
}

export async function waitForUndoPeriodEnd() {
  await act(() => jest.advanceTimersByTimeAsync(UNDO_PERIOD_UPPER_BOUND_MS));
}

export async function expectServerRecords({ listServerRecords }, type, expectedRecords) {
  await waitFor(() => expect(listServerRecords(type)).toMatchObject(expectedRecords));
}
