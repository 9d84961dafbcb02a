import { useEffect, useState } from 'react';

/** Counts by the clock, because timers stop while the user reads their mail in another app. */
export function useCountdown(durationSeconds: number) {
  const [startMs, setStartMs] = useState(Date.now);
  const [nowMs, setNowMs] = useState(startMs);
  const elapsedSeconds = Math.max(0, Math.floor((nowMs - startMs) / 1000));
  const secondsLeft = Math.max(0, durationSeconds - elapsedSeconds);
  const isCounting = secondsLeft > 0;

  useEffect(() => {
    if (isCounting) {
      const timer = setInterval(() => setNowMs(Date.now()), 1000);
      return () => clearInterval(timer);
    }
  }, [isCounting]);

  return { secondsLeft, restartCountdown: () => setStartMs(Date.now()) };
}
