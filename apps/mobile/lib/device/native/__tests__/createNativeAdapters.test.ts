import Constants from 'expo-constants';

import { createNativeAdapters } from '../createNativeAdapters';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-contacts', () => ({ ContactField: {} }));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-speech-recognition', () => ({}));
jest.mock('expo-sqlite', () => ({}));
jest.mock('axios', () => ({ getAdapter: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: {} }));

it('takes the API address from the app config', () => {
  Constants.expoConfig.extra = { apiBaseUrl: 'https://api.test' };

  expect(createNativeAdapters().apiBaseUrl).toBe('https://api.test');
});

it('names the variable when the API address is missing', () => {
  Constants.expoConfig.extra = {};

  expect(createNativeAdapters).toThrow('WELLMET_API_URL');
});
