import TextRecognition from '@react-native-ml-kit/text-recognition';

import { nativeTextRecognizer } from '../nativeTextRecognizer';

afterEach(() => jest.restoreAllMocks());

it('flattens blocks into lines with optional frames', async () => {
  const frame = { top: 1, left: 2, width: 3, height: 4 };
  const blocks = [{ lines: [{ text: 'Lena Kraus', frame, elements: [] }] }, { lines: [{ text: 'Leipzig' }] }];
  jest.spyOn(TextRecognition, 'recognize').mockResolvedValue({ blocks });

  expect(await nativeTextRecognizer.recognizeLines('file:///card.jpg')).toEqual([
    { text: 'Lena Kraus', frame },
    { text: 'Leipzig' },
  ]);
});

it('rejects when the native module is not linked', async () => {
  await expect(nativeTextRecognizer.recognizeLines('file:///card.jpg')).rejects.toThrow('linked');
});
