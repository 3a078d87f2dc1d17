import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `handleForeground` each time the app returns to the foreground. */
export function useForegroundEffect(handleForeground: () => void): void {
  const handleEvent = useEffectEvent(handleForeground);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') handleEvent();
    });
    return () => subscription.remove();
  }, []);
}
