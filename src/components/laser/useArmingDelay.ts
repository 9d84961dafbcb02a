import { useEffect, useState } from 'react';

/** Longer than a double tap, and than the slide of the sheet that brings the button. */
const ARMING_DELAY_MS = 500;

/**
 * False for a moment after mounting. A button whose action cannot be undone stays disabled until then,
 * since it can appear under a finger that is tapping twice.
 */
export function useArmingDelay(): boolean {
  const [isArmed, setIsArmed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsArmed(true), ARMING_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return isArmed;
}
