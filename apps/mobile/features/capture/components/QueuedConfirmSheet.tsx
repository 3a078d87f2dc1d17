import { type ReactElement, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { useIsOverlayOpen } from '@/ui/overlays/OverlayLayers';

import { ConfirmSheet, type ConfirmSheetProps } from './ConfirmSheet';

/** Outlasts a viewer's native fade, and the gap between a menu and the sheet that it opens. */
const PRESENTATION_DELAY_MS = 500;

/**
 * The assistant asks for the sheet when its request returns, by which time another overlay may be open. iOS would
 * refuse to present the sheet and never retry, so it waits until that overlay has closed.
 */
export function QueuedConfirmSheet(props: ConfirmSheetProps): ReactElement | null {
  const isOverlayOpen = useIsOverlayOpen();
  const [isPresented, setIsPresented] = useState(!isOverlayOpen);

  useEffect(() => {
    if (isPresented || isOverlayOpen) return;
    const timer = setTimeout(() => setIsPresented(true), PRESENTATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isPresented, isOverlayOpen]);

  useEffect(() => {
    if (isPresented) Keyboard.dismiss();
  }, [isPresented]);

  return isPresented ? <ConfirmSheet {...props} /> : null;
}
