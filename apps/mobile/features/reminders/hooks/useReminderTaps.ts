import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { useDevice } from '@/lib/device/DeviceContext';
import type { ReminderTarget } from '@/lib/device/pushService';
import { useIsOverlayOpen } from '@/ui/overlays/OverlayLayers';

/** Opens the task or person of a tapped reminder. An open sheet would cover it, so it waits until that has closed. */
export function useReminderTaps(): void {
  const { pushService } = useDevice();
  const isOverlayOpen = useIsOverlayOpen();
  const [lastTap, setLastTap] = useState<{ target: ReminderTarget } | null>(null);
  const handledTapRef = useRef(lastTap);

  useEffect(() => pushService.onMessage((target) => setLastTap({ target })), [pushService]);

  useEffect(() => {
    if (!lastTap || lastTap === handledTapRef.current || isOverlayOpen) return;
    handledTapRef.current = lastTap;
    const { target } = lastTap;
    router.navigate(target.type === 'task' ? `/tasks?taskId=${target.taskId}` : `/contact/${target.contactId}`);
  }, [lastTap, isOverlayOpen]);
}
