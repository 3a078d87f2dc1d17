import AsyncStorage from '@react-native-async-storage/async-storage';
import { getAdapter } from 'axios';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import type { DeviceAdapters } from '../adapters';
import { nativeAddressBook } from './nativeAddressBook';
import { nativeAppleAuthorizer } from './nativeAppleAuthorizer';
import { NativeDatePicker } from './NativeDatePicker';
import { nativeImageEditor } from './nativeImageEditor';
import { nativeImagePicker } from './nativeImagePicker';
import { nativeImageStore } from './nativeImageStore';
import { createNativeNetworkStatus } from './nativeNetworkStatus';
import { createNativePushService } from './nativePushService';
import { createNativeRecordStore } from './nativeRecordStore';
import { nativeSecureStorage } from './nativeSecureStorage';
import { createNativeShareSheet } from './nativeShareSheet';
import { createNativeSpeechRecognizer } from './nativeSpeechRecognizer';
import { nativeSystemAppearance } from './nativeSystemAppearance';
import { nativeSystemLinks } from './nativeSystemLinks';
import { nativeTextRecognizer } from './nativeTextRecognizer';

function readApiBaseUrl(): string {
  const apiBaseUrl: unknown = Constants.expoConfig?.extra?.apiBaseUrl;
  if (typeof apiBaseUrl !== 'string') {
    throw new Error('extra.apiBaseUrl is missing from the app config: set WELLMET_API_URL and build again');
  }
  return apiBaseUrl;
}

export function createNativeAdapters(): DeviceAdapters {
  const apiBaseUrl = readApiBaseUrl();
  return {
    apiBaseUrl,
    httpAdapter: getAdapter('xhr'),
    generateId: randomUUID,
    getCurrentTime: () => new Date(),
    addressBook: nativeAddressBook,
    appleAuthorizer: nativeAppleAuthorizer,
    DatePicker: NativeDatePicker,
    imageEditor: nativeImageEditor,
    imagePicker: nativeImagePicker,
    imageStore: nativeImageStore,
    keyValueStorage: AsyncStorage,
    networkStatus: createNativeNetworkStatus(apiBaseUrl),
    pushService: createNativePushService(),
    recordStore: createNativeRecordStore(),
    secureStorage: nativeSecureStorage,
    shareSheet: createNativeShareSheet(),
    speechRecognizer: createNativeSpeechRecognizer(),
    systemAppearance: nativeSystemAppearance,
    systemLinks: nativeSystemLinks,
    textRecognizer: nativeTextRecognizer,
  };
}
