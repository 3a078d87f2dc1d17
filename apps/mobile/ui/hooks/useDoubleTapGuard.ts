import { useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Returns a function that runs `action` unless it is the second tap of a double tap. Share one guard among the rows of
 * a list: when the first tap removes a row, the second lands on the row that took its position.
 */
export function useDoubleTapGuard(): (action: () => unknown) => void {
  const lastTapTimeRef = useRef(-Infinity);

  return (action) => {
    const tapTime = performance.now();
    if (tapTime - lastTapTimeRef.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastTapTimeRef.current = tapTime;
    action();
  };
}
