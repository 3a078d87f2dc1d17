import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

import { useOverlayLayer } from './OverlayLayers';

/** UIKit removes a modal's view controller shortly after React hides it, and presents no other until then. */
const NATIVE_DISMISSAL_MS = Platform.OS === 'ios' ? 80 : 0;

interface Presentation {
  layerId: string;
  /** To be called when the exit animation has ended. */
  handleHidden(): void;
}

/** Holds a modal's layer from opening until its native dismissal, then calls `onClosed`. */
export function usePresentation(isOpen: boolean, onClosed?: () => void): Presentation {
  const [phase, setPhase] = useState<'unopened' | 'presented' | 'dismissing' | 'closed'>('unopened');
  if (isOpen && phase !== 'presented') setPhase('presented');

  useEffect(() => {
    if (phase !== 'dismissing') return;
    const timer = setTimeout(() => setPhase('closed'), NATIVE_DISMISSAL_MS);
    return () => clearTimeout(timer);
  }, [phase]);

  // As an effect, `onClosed` runs after the layer's removal, so a sheet that it opens finds no overlay.
  const handleClosed = useEffectEvent(() => onClosed?.());
  useEffect(() => {
    if (phase === 'closed') handleClosed();
  }, [phase]);

  const layerId = useOverlayLayer(phase === 'presented' || phase === 'dismissing');
  return { layerId, handleHidden: () => setPhase('dismissing') };
}
