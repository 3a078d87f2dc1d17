import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useAppSelector } from '@/lib/store/hooks';
import { useIsOverlayOpen } from '@/ui/overlays/OverlayLayers';

import { selectNextDraft } from '../model/nextDraft';
import { useConfirmSheet } from './useConfirmSheet';

/** Separates consecutive sheets, so that a tap meant for one cannot land on the next. */
const OPENING_DELAY_MS = 700;

/** Opens waiting drafts one at a time, while the calling screen is in front and `isTyping` is false. */
export function useAutomaticDraftOpening(isTyping: boolean): void {
  const { openDraft, isAutomaticOpeningPaused } = useConfirmSheet();
  const draft = useAppSelector(selectNextDraft);
  const isFocused = useIsFocused();
  const isOverlayOpen = useIsOverlayOpen();
  const canOpen = isFocused && !isTyping && !isOverlayOpen && !isAutomaticOpeningPaused;

  useEffect(() => {
    if (!draft || !canOpen) return;
    const timer = setTimeout(() => void openDraft(draft), OPENING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [draft, canOpen, openDraft]);
}
