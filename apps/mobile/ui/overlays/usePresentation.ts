import { useEffect, useEffectEvent, useState } from 'react';

import { useOverlayLayer } from './OverlayLayers';

/** UIKit removes a modal's view controller shortly after React hides it, and presents no other until then. */
const NATIVE_DISMISSAL_MS = 80;

interface Presentation {
  layerId: string;
  /** To be called when the exit animation has ended. */
  handleHidden(): void;
}

/** Holds a modal's layer from opening until its native dismissal, then calls `onClosed`. */
export function usePresentation(isOpen: boolean, onClosed?: () => void): Presentation {
  const [phase, setPhase] = useState<'presented' | 'dismissing' | 'closed'>('closed');
  if (isOpen && phase !== 'presented') setPhase('presented');

  const finishDismissal = useEffectEvent(() => {
    setPhase('closed');
    onClosed?.();
  });

  useEffect(() => {
    if (phase !== 'dismissing') return;
    const timer = setTimeout(finishDismissal, NATIVE_DISMISSAL_MS);
    return () => clearTimeout(timer);
  }, [phase]);

  return { layerId: useOverlayLayer(phase !== 'closed'), handleHidden: () => setPhase('dismissing') };
}
