import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, getAdapter } from 'axios';

import type { Session } from '@/lib/api/types';
import type { DeviceAdapters } from '@/lib/device/adapters';
import { nativeImageEditor } from '@/lib/device/native/nativeImageEditor';
import { openStore } from '@/lib/store/openStore';
import { clearLocalData, startSession } from '@/lib/store/session';

import { createFakeAdapters } from './fakes/createFakeAdapters';
import type { FakeSettings } from './fakes/fakeControls';
import { readPreviewOptions, updatePreviewOptions } from './previewOptions';

const { apiBaseUrl = `http://127.0.0.1:${process.env.EXPO_PUBLIC_API_PORT}`, fakeSettings } = readPreviewOptions();
const fakes = createFakeAdapters({ apiBaseUrl, httpAdapter: getAdapter('xhr'), storage: AsyncStorage });

const devServer = create({ baseURL: apiBaseUrl });
export const controls = Object.assign(fakes.controls, fakeSettings);
export const adapters: DeviceAdapters = { ...fakes.adapters, imageEditor: nativeImageEditor };

export function changeFakeSettings(settings: Partial<FakeSettings>): void {
  Object.assign(controls, settings);
  updatePreviewOptions({ fakeSettings: { ...readPreviewOptions().fakeSettings, ...settings } });
}

export async function signInAs(kind: 'demo' | 'empty'): Promise<void> {
  updatePreviewOptions({ pendingSession: (await devServer.post<Session>('/dev/sessions', { kind })).data });
  location.assign('/');
}

export async function startPendingSession(): Promise<void> {
  const { pendingSession } = readPreviewOptions();
  if (!pendingSession) return;

  const store = await openStore(adapters);
  await store.dispatch(clearLocalData());
  await store.dispatch(startSession(pendingSession));
  updatePreviewOptions({ pendingSession: undefined });
}
