import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { ConfirmSheetProvider } from '@/features/capture/components/ConfirmSheetProvider';
import { useIntroMatching } from '@/features/intros/hooks/useIntroMatching';
import { ReminderHost } from '@/features/reminders/components/ReminderHost';
import { useAccountLocaleSync } from '@/features/settings/hooks/useAccountLocaleSync';

import { useStackOptions } from '../hooks/useStackOptions';

/** A link or reminder that opens a screen on a cold start still has the tabs to go back to. */
export const signedInRouteSettings = { anchor: '(tabs)' };

export function SignedInLayout(): ReactElement {
  useIntroMatching();
  useAccountLocaleSync();

  return (
    <ConfirmSheetProvider>
      <Stack screenOptions={useStackOptions()} />
      <ReminderHost />
    </ConfirmSheetProvider>
  );
}
