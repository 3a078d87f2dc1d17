import { screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { PillButton } from '@/ui/controls/PillButton';
import { BottomSheet } from '@/ui/overlays/BottomSheet';
import { useActionMenu } from '@/ui/overlays/useActionMenu';
import { useConfirm } from '@/ui/overlays/useConfirm';

import { renderWithKit } from './renderWithKit';

const CONFIRMATION = { title: 'Delete Lena?', confirmLabel: 'Delete' };

beforeEach(() => jest.useFakeTimers());

function ConfirmButton({ onAnswer }) {
  const confirm = useConfirm();
  return <PillButton label="Ask" onPress={() => confirm(CONFIRMATION).then(onAnswer)} />;
}

function MenuButton() {
  const showMenu = useActionMenu();
  const confirm = useConfirm();
  const menu = { actions: [{ value: 'remove', label: 'Remove' }] };
  return <PillButton label="More" onPress={() => showMenu(menu).then(() => confirm(CONFIRMATION))} />;
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

it.each([
  ['Delete', true],
  ['Cancel', false],
  ['Close', false],
])('resolves a confirmation answered with %s to %s', async (buttonName, expected) => {
  const onAnswer = jest.fn();
  renderWithKit(<ConfirmButton onAnswer={onAnswer} />);

  await pressButton('Ask');
  await pressButton(buttonName);

  await waitFor(() => expect(onAnswer).toHaveBeenCalledWith(expected));
});

it('resolves only after the confirmation has left the screen', async () => {
  const isVisibleAtAnswer = jest.fn(() => screen.queryByText('Delete Lena?') !== null);
  renderWithKit(<ConfirmButton onAnswer={isVisibleAtAnswer} />);

  await pressButton('Ask');
  await pressButton('Delete');

  await waitFor(() => expect(isVisibleAtAnswer).toHaveReturnedWith(false));
});

it('presents a confirmation from inside an open sheet', async () => {
  renderWithKit(
    <BottomSheet isOpen onRequestClose={jest.fn()}>
      <ConfirmButton onAnswer={jest.fn()} />
    </BottomSheet>,
  );

  await pressButton('Ask');

  const [outerModal] = screen.UNSAFE_getAllByType(Modal);
  expect(within(outerModal).getByText('Delete Lena?')).toBeOnTheScreen();
});

it('shows a confirmation directly after a menu', async () => {
  renderWithKit(<MenuButton />);

  await pressButton('More');
  await pressButton('Remove');

  expect(await screen.findByText('Delete Lena?')).toBeOnTheScreen();
});
