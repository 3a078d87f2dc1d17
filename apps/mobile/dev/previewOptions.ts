import type { Session } from '@/lib/api/types';

import type { FakeSettings } from './fakes/fakeControls';

const STORAGE_KEY = 'dev/options';

/** Kept across reloads. The dev menu and the end-to-end tests write them. */
export interface PreviewOptions {
  apiBaseUrl?: string;
  fakeSettings?: Partial<FakeSettings>;
  isMenuHidden?: boolean;
  /** A session to start before the app's first screen. */
  pendingSession?: Session;
}

export function readPreviewOptions(): PreviewOptions {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') as PreviewOptions;
}

export function updatePreviewOptions(changes: PreviewOptions): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...readPreviewOptions(), ...changes }));
}
