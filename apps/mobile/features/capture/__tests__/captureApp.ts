import { act, screen, waitFor } from 'expo-router/testing-library';

import { createServer } from '@/test/phone';
import { renderApp } from '@/test/renderApp';

export const EXTRACT_ROUTE = 'POST /ai/extract-capture';
export const SENTENCE = 'Met Lena Kraus, tax advisor, looking for new clients in Leipzig';
export const EXTRACTION = {
  person: { name: 'Lena Kraus', role: 'Tax advisor' },
  seeks: ['looking for new clients in Leipzig'],
  offers: ['tax advisor'],
  facts: { homeCity: 'Leipzig' },
};

const WAIT_OPTIONS = { timeout: 5000 };

/** Renders Home with a server whose extraction returns `output`. */
export async function renderCaptureApp({ output = EXTRACTION, route = 'primary', ...options } = {}) {
  const server = createServer();
  server.overrides.set(EXTRACT_ROUTE, () => ({ route, output }));
  const app = await renderApp({ server, ...options });

  async function pressButton(name) {
    await app.user.press(await screen.findByRole('button', { name }, WAIT_OPTIONS));
  }

  async function enterText(label, text) {
    await app.user.paste(await findField(label), text);
  }

  async function submitSentence(text = SENTENCE) {
    await enterText('Who did you meet?', text);
    await pressButton('Send');
  }

  async function closeSheet(buttonName) {
    await pressButton(buttonName);
    await waitFor(() => expect(querySheet()).toBeNull(), WAIT_OPTIONS);
    await advanceTime();
  }

  return {
    ...app,
    pressButton,
    enterText,
    submitSentence,
    closeSheet,
    setIsOnline: (isOnline) => act(async () => void (app.controls.isOnline = isOnline)),
    listExtractionRequests: () => server.requests.filter((request) => request.route === EXTRACT_ROUTE),
  };
}

export function findField(label) {
  return screen.findByLabelText(label, {}, WAIT_OPTIONS);
}

export function querySheet() {
  return screen.queryByText('Check before saving');
}

/** Lets animations, syncs and the automatic opening of a draft finish. Effects run between the steps. */
export async function advanceTime() {
  for (let step = 0; step < 8; step += 1) await act(() => jest.advanceTimersByTimeAsync(300));
}
