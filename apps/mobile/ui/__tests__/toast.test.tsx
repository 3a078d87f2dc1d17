import { act, renderHook, screen, userEvent } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { useToast } from '@/ui/feedback/ToastProvider';

import { KitWrapper } from './renderWithKit';

beforeEach(() => jest.useFakeTimers());

function showUndoToast() {
  const showToast = renderHook(useToast, { wrapper: KitWrapper }).result.current;
  const onUndo = jest.fn();
  const onExpire = jest.fn();
  act(() => showToast({ message: 'Task deleted', action: { label: 'Undo', onPress: onUndo }, onExpire }));
  return { showToast, onUndo, onExpire };
}

it('disappears and expires after its timeout', () => {
  const { onExpire } = showUndoToast();

  act(() => jest.advanceTimersByTime(10_000));

  expect(screen.queryByText('Task deleted')).toBeNull();
  expect(onExpire).toHaveBeenCalledTimes(1);
});

it('runs the action instead of expiring when Undo is pressed', async () => {
  const { onUndo, onExpire } = showUndoToast();

  await userEvent.press(screen.getByRole('button', { name: 'Undo' }));
  act(() => jest.advanceTimersByTime(10_000));

  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(onExpire).not.toHaveBeenCalled();
});

it('expires when another toast replaces it', () => {
  const { showToast, onExpire } = showUndoToast();

  act(() => showToast({ message: 'Copied' }));

  expect(onExpire).toHaveBeenCalledTimes(1);
});

it('expires when the app goes to the background', () => {
  const addListener = jest.spyOn(AppState, 'addEventListener');
  const { onExpire } = showUndoToast();
  const [, handleAppStateChange] = addListener.mock.lastCall;

  act(() => handleAppStateChange('background'));

  expect(onExpire).toHaveBeenCalledTimes(1);
});
