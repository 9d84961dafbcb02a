/** Resolves when the callback given to `subscribe` is called; rejects as soon as `signal` aborts. */
export function waitForCallback(
  subscribe: (callback: () => void) => void,
  signal: AbortSignal,
): Promise<void> {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const handleAbort = () => reject(signal.reason);
    signal.addEventListener('abort', handleAbort, { once: true });
    subscribe(() => {
      signal.removeEventListener('abort', handleAbort);
      resolve();
    });
  });
}

/** Uses the global `setTimeout`, which Jest's fake timers replace, unlike `node:timers/promises`. */
export function waitForTimeout(
  delayMs: number,
  signal: AbortSignal,
): Promise<void> {
  return waitForCallback(callback => setTimeout(callback, delayMs), signal);
}

export function waitForAbort(signal: AbortSignal): Promise<void> {
  return waitForCallback(() => {}, signal);
}

/** Starts a timer that does not keep the process alive. */
export function startBackgroundTimer(
  callback: () => void,
  delayMs: number,
): NodeJS.Timeout {
  // React Native's global types, which dev/ also loads, declare the result as a number.
  return (setTimeout(callback, delayMs) as unknown as NodeJS.Timeout).unref();
}
