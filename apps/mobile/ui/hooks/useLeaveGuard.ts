import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useConfirmDiscard } from '@/ui/overlays/useConfirm';

/**
 * Asks before Back, a swipe or any other navigation removes a screen with unsaved edits. After a save, call the
 * returned function and then navigate.
 */
export function useLeaveGuard(hasUnsavedEdits: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedEdits, async ({ data }) => {
    if (isLeavingAllowedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    isLeavingAllowedRef.current = true;
  };
}
