import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Locale } from '@/lib/api/types';

/** Settings belong to the phone and outlast a sign-out. */
export interface SettingsState {
  language: Locale | 'system';
  appearance: 'system' | 'light' | 'dark';
  /** A BCP 47 tag, or null to follow the app's language. */
  dictationLanguage: string | null;
  hasTaskReminders: boolean;
  hasBirthdayReminders: boolean;
}

const initialState: SettingsState = {
  language: 'system',
  appearance: 'system',
  dictationLanguage: null,
  hasTaskReminders: true,
  hasBirthdayReminders: true,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<SettingsState>>) => ({ ...state, ...payload }),
  },
});

export const { settingsChanged } = settingsSlice.actions;
