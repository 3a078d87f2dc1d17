import { fireEvent, screen } from 'expo-router/testing-library';

import { buildContact, buildCreateOperation, buildNote } from '@/test/builders';
import { renderApp } from '@/test/renderApp';

import { LENA, pressButton, renderWithLena, replaceText } from './contactScreens';

const NAMES = ['Rémi Brun', 'Jan Müller', 'Eva Weiß', 'Søren Holm', 'Zoe Adler', 'Łucja Nowak'];

function renderList() {
  const operations = NAMES.map((name) => buildCreateOperation('contact', buildContact({ name })));
  return renderApp({ path: '/contacts', operations });
}

it('offers Import and Scan when there is nobody', async () => {
  await renderApp({ path: '/contacts' });

  expect(await screen.findByRole('button', { name: 'Import' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Scan card' })).toBeOnTheScreen();
});

it('opens the form from the + menu', async () => {
  const { user } = await renderApp({ path: '/contacts' });

  await pressButton(user, 'Add a person');
  await pressButton(user, /^Manual/);

  expect(await screen.findByRole('heading', { name: 'New contact' })).toBeOnTheScreen();
});

it('opens a person from the list', async () => {
  const { user } = await renderWithLena({ path: '/contacts' });

  await pressButton(user, /Lena Kraus/);

  expect(screen).toHavePathname(`/contact/${LENA.id}`);
});

it.each([
  ['remi', 'Rémi Brun'],
  ['mueller', 'Jan Müller'],
  ['muller', 'Jan Müller'],
  ['weiss', 'Eva Weiß'],
  ['soren', 'Søren Holm'],
])('finds only the expected person for %s', async (query, expectedName) => {
  const { user } = await renderList();

  await replaceText(user, 'Search 6 people', query);

  expect(await screen.findByText('1 person')).toBeOnTheScreen();
  expect(screen.getByText(expectedName)).toBeOnTheScreen();
});

it('shows the matching words of a note while offline', async () => {
  const notes = [buildNote({ text: 'Keeps bees on her roof' })];
  const { user } = await renderWithLena({ path: '/contacts', notes, fakeSettings: { isOnline: false } });

  await replaceText(user, 'Search 1 person', 'bees');

  expect(await screen.findByText('“Keeps bees on her roof”')).toBeOnTheScreen();
});

it('offers to add a person who was not found', async () => {
  const { user } = await renderList();

  await replaceText(user, 'Search 6 people', 'ida brandt');
  await pressButton(user, 'Add as a new person');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Ida Brandt');
});

it('steps the index to the next used letter for a screen reader', async () => {
  await renderList();
  const index = await screen.findByRole('adjustable', { name: 'Jump to a letter' });

  fireEvent(index, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(index).toHaveAccessibilityValue({ text: 'J' });
});
