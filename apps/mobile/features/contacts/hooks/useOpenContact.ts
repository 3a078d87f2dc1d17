import { useRouter } from 'expo-router';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';

import type { Contact } from '@/lib/api/types';

/** The function is stable, so memoized rows do not render again. `navigate` ignores a double tap. */
export function useOpenContact(): (contact: Contact) => void {
  const router = useRouter();
  return useCallback(
    (contact) => {
      Keyboard.dismiss();
      router.navigate(`/contact/${contact.id}`);
    },
    [router],
  );
}
