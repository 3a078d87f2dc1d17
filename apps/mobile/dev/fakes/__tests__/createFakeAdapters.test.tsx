import { render, screen, userEvent } from '@testing-library/react-native';

import { createFakeAdapters } from '../createFakeAdapters';
import { createMemoryStorage } from '../memoryStorage';

function createFakes(storage?) {
  return createFakeAdapters({ apiBaseUrl: 'http://api.test', httpAdapter: jest.fn(), storage });
}

afterEach(() => jest.useRealTimers());

it('generates distinct ids', () => {
  const { adapters } = createFakes();

  expect(adapters.generateId()).not.toBe(adapters.generateId());
});

it('fails a request with a network error while offline', async () => {
  const { adapters, controls } = createFakes();

  controls.isOnline = false;

  await expect(adapters.httpAdapter({})).rejects.toMatchObject({ code: 'ERR_NETWORK' });
});

it('reports the current network state and each change', () => {
  const { adapters, controls } = createFakes();
  const handleChange = jest.fn();

  adapters.networkStatus.subscribe(handleChange);
  Object.assign(controls, { isOnline: false });

  expect(handleChange.mock.calls).toEqual([[true], [false]]);
});

it('restores the latest rows from the same storage', async () => {
  const storage = createMemoryStorage();
  const { recordStore } = createFakes(storage).adapters;
  const rows = ['a', 'b'].map((id) => ({ type: 'contact', id, json: id }));
  await recordStore.commitRows({ rows, deletions: [], checkpoint: '1' });
  await recordStore.commitRows({ rows: [], deletions: [{ type: 'contact', id: 'a' }], checkpoint: '2' });
  const handleBatch = jest.fn();

  await createFakes(storage).adapters.recordStore.readRows('contact', 10, handleBatch);

  expect(handleBatch.mock.calls).toEqual([[['b']]]);
});

it('stores a picked and cropped image as JPEG bytes', async () => {
  const { imagePicker, imageEditor, imageStore } = createFakes().adapters;
  const { image } = await imagePicker.pickImage('camera');
  const croppedImage = await imageEditor.cropImage(image, { left: 0, top: 0, width: 10, height: 10 });

  await imageStore.copyImage(croppedImage.uri, 'card.jpg');

  expect([...new Uint8Array(await imageStore.readImage('card.jpg'), 0, 2)]).toEqual([0xff, 0xd8]);
});

it('generates 10,000 distinct address book entries', async () => {
  const { adapters, controls } = createFakes();
  controls.addressBookSize = 10_000;

  const entries = await adapters.addressBook.listEntries();

  expect(new Set(entries.map((entry) => entry.name)).size).toBe(10_000);
});

it('dictates every segment and keeps running', () => {
  jest.useFakeTimers();
  const { adapters, controls } = createFakes();
  controls.dictationScript = [
    { text: 'met Ida', pauseMs: 5000 },
    { text: 'from Bonn', pauseMs: 0 },
  ];
  const listener = { onInterimText: jest.fn(), onFinalText: jest.fn(), onVolume: jest.fn(), onEnd: jest.fn() };

  adapters.speechRecognizer.startDictation('en-US', listener);
  jest.advanceTimersByTime(60_000);

  expect(listener.onFinalText.mock.calls).toEqual([['met Ida'], ['from Bonn']]);
  expect(listener.onEnd).not.toHaveBeenCalled();
});

it('selects a day of the next month', async () => {
  const { DatePicker } = createFakes().adapters;
  const handleSelect = jest.fn();
  render(<DatePicker value={new Date(2027, 0, 10)} languageTag="en-US" colorScheme="light" onSelect={handleSelect} />);

  await userEvent.press(screen.getByRole('button', { name: 'Next month' }));
  await userEvent.press(screen.getByRole('button', { name: 'February 3, 2027' }));

  expect(handleSelect).toHaveBeenCalledWith(new Date(2027, 1, 3));
});
