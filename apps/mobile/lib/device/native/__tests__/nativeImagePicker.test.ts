import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import { nativeImagePicker } from '../nativeImagePicker';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const image = { uri: 'file:///photo.jpg', width: 4000, height: 3000 };

it('returns the photo from the camera', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockResolvedValue({ canceled: false, assets: [{ ...image, fileSize: 1 }] });

  expect(await nativeImagePicker.pickImage('camera')).toEqual({ status: 'picked', image });
});

it('reports a denied camera permission', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await nativeImagePicker.pickImage('camera')).toEqual({ status: 'permissionDenied' });
});

it('opens the library without the camera permission', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [image] });

  expect(await nativeImagePicker.pickImage('library')).toEqual({ status: 'picked', image });
});

it('reports a cancellation', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeImagePicker.pickImage('library')).toEqual({ status: 'cancelled' });
});
