import { randomUUID } from 'node:crypto';

import { screen, waitFor } from 'expo-router/testing-library';

import { Refusal } from '@/dev/inMemoryServer/httpAdapter';
import { advanceTime, querySheet } from '@/features/capture/__tests__/captureApp';
import { buildContact, buildCreateOperation, buildNeed } from '@/test/builders';
import { renderApp } from '@/test/renderApp';

import { buildExchangeOperations } from '../model/history';

const INTERPRET_ROUTE = 'POST /ai/interpret-message';
const QUESTION = 'Who is a tax advisor?';
const NOTE = 'Ida Brandt keeps bees';
const lena = buildContact({ homeCity: 'Leipzig' });
const offer = buildNeed({ contactId: lena.id });
const LENA_OPERATIONS = [buildCreateOperation('contact', lena), buildCreateOperation('need', offer)];

function interpretMessage({ body: { text } }) {
  const intent = text === NOTE ? 'save' : 'search';
  return { route: 'builtIn', output: { intent, question: text, needKind: 'offer', searchTerms: [] } };
}

function selectContacts({ body: { candidates } }) {
  const results = candidates.map(({ contactId, sentences }) => ({
    contactId,
    sentenceId: sentences[0].id,
    reason: null,
  }));
  return { route: 'builtIn', output: { results } };
}

function buildAnswer(...contactIds) {
  const results = contactIds.map((contactId) => ({ contactId, sentenceId: offer.id, reason: null, matchedWords: [] }));
  const exchange = { messageId: randomUUID(), replyId: randomUUID(), text: QUESTION };
  return buildExchangeOperations([], exchange, { text: 'Stored summary', results }, new Date());
}

async function renderAssistant({ operations = [], fakeSettings = {} } = {}) {
  const app = await renderApp({ path: '/assistant', operations: [...LENA_OPERATIONS, ...operations], fakeSettings });
  app.server.overrides.set(INTERPRET_ROUTE, interpretMessage);
  app.server.overrides.set('POST /ai/select-contacts', selectContacts);
  app.server.overrides.set('POST /ai/extract-capture', () => ({
    route: 'primary',
    output: { person: { name: 'Ida Brandt' }, seeks: [], offers: [], facts: {} },
  }));

  async function pressButton(name) {
    await app.user.press(await screen.findByRole('button', { name, disabled: false }));
  }

  async function sendMessage(text) {
    await app.user.paste(await screen.findByLabelText('Message to the assistant'), text);
    await pressButton('Send');
  }

  return { ...app, pressButton, sendMessage };
}

async function renderFailedQuestion() {
  const app = await renderAssistant();
  app.server.overrides.set(INTERPRET_ROUTE, () => {
    throw new Refusal(503, 'unavailable');
  });
  await app.sendMessage(QUESTION);
  await screen.findByText('That isn’t working right now');
  app.server.overrides.set(INTERPRET_ROUTE, interpretMessage);
  return app;
}

it('answers with the contact, a reason and the stored sentence', async () => {
  const { sendMessage } = await renderAssistant();

  await sendMessage(QUESTION);

  expect(await screen.findByRole('link', { name: /Lena Kraus/ })).toHaveTextContent(/Lives in Leipzig“tax advisor”/);
});

it('says when nobody matches', async () => {
  const { sendMessage } = await renderAssistant();

  await sendMessage('Who repairs cellos?');

  expect(await screen.findByText('Nobody in your contacts matches that.')).toBeOnTheScreen();
});

it('asks an example question on a tap', async () => {
  const { pressButton, listServerRecords } = await renderAssistant();

  await pressButton('Who is looking for a designer?');

  await waitFor(() => expect(listServerRecords('message')[0]?.text).toBe('Who is looking for a designer?'));
});

it('sends the previous question with a follow-up', async () => {
  const { sendMessage, server } = await renderAssistant({ operations: buildAnswer(lena.id) });

  await sendMessage('and in Berlin?');

  expect(server.requests.find(({ route }) => route === INTERPRET_ROUTE).body.previousQuestion).toBe(QUESTION);
});

it('leaves a deleted contact out of an old answer and its count', async () => {
  await renderAssistant({ operations: buildAnswer(lena.id, randomUUID()) });

  expect(await screen.findByText('One person you know could help.')).toBeOnTheScreen();
});

it('answers a failed question on retry', async () => {
  const { pressButton } = await renderFailedQuestion();

  await pressButton('Try again');

  expect(await screen.findByText('Lena Kraus')).toBeOnTheScreen();
});

it('returns a failed question to the composer for editing', async () => {
  const { pressButton } = await renderFailedQuestion();

  await pressButton('Edit');

  expect(screen.getByDisplayValue(QUESTION)).toBeOnTheScreen();
});

it('returns a failed question to the composer when another is sent', async () => {
  const { sendMessage } = await renderFailedQuestion();

  await sendMessage('Who knows a tax advisor?');

  expect(await screen.findByText('Lena Kraus')).toBeOnTheScreen();
  expect(screen.getByDisplayValue(QUESTION)).toBeOnTheScreen();
});

it('adds a save request to the history after Save', async () => {
  const { sendMessage, pressButton } = await renderAssistant();
  await sendMessage(NOTE);

  await pressButton('Save');

  expect(await screen.findByText('Saved. I’ll remember that.')).toBeOnTheScreen();
});

it('adds a postponed save request to the history when its draft is saved', async () => {
  const { sendMessage, pressButton, user, listServerRecords } = await renderAssistant();
  await sendMessage(NOTE);
  await screen.findByRole('button', { name: 'Save' });
  await pressButton('Close');
  await advanceTime();
  await user.press(screen.getByText('Home'));
  await user.press(await screen.findByText(NOTE));

  await pressButton('Save');
  await advanceTime();

  expect(listServerRecords('message').map(({ text }) => text)).toContain(NOTE);
});

it('confirms a save request only after an open menu has closed', async () => {
  const { sendMessage, pressButton, server } = await renderAssistant({ operations: buildAnswer(lena.id) });
  let releaseResponse;
  const responseReleased = new Promise((resolve) => (releaseResponse = resolve));
  server.overrides.set(INTERPRET_ROUTE, (request) => responseReleased.then(() => interpretMessage(request)));
  await sendMessage(NOTE);
  await pressButton('More actions');

  releaseResponse();
  await advanceTime();
  expect(querySheet()).toBeNull();

  await pressButton('Cancel');
  await advanceTime();
  expect(querySheet()).toBeOnTheScreen();
});

it('keeps a discarded save request out of the history', async () => {
  const { sendMessage, pressButton } = await renderAssistant();
  await sendMessage(NOTE);

  await pressButton('Discard');

  expect(await screen.findByText('Who do you know?')).toBeOnTheScreen();
});

it('clears the history after a confirmation', async () => {
  const { pressButton, listServerRecords } = await renderAssistant({ operations: buildAnswer(lena.id) });
  await pressButton('More actions');
  await pressButton('Clear history');
  await screen.findByText('Clear the chat history?');

  await pressButton('Clear history');

  await waitFor(() => expect(listServerRecords('message')).toEqual([]));
});

it('points to the Contacts search while offline', async () => {
  const { pressButton } = await renderAssistant({ fakeSettings: { isOnline: false } });
  await screen.findByText('Needs a connection');

  await pressButton('Search contacts');

  expect(screen).toHavePathname('/contacts');
});
