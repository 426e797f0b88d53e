import { useCallback, useRef } from 'react';

const SLOW_DOUBLE_TAP_MS = 500;

/** Returns a function that runs its action unless it ran one within the last intervalMs. */
export function usePressGuard(intervalMs = SLOW_DOUBLE_TAP_MS): (action: () => void) => void {
  const lastPressTime = useRef(-Infinity);
  return useCallback(
    (action) => {
      // Math.abs keeps presses working after the clock is set back.
      if (Math.abs(Date.now() - lastPressTime.current) < intervalMs) return;
      lastPressTime.current = Date.now();
      action();
    },
    [intervalMs],
  );
}
