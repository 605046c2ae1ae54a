import { useEffect, useState } from 'react';

import { SECOND_MS } from '../domain/time';

interface Countdown {
  remainingSeconds: number;
  restart: () => void;
}

/** Counts down from mount. It reads the clock, so time spent in the background counts too. */
export function useCountdown(durationSeconds: number): Countdown {
  const [startTime, setStartTime] = useState(Date.now);
  const [currentTime, setCurrentTime] = useState(startTime);
  const elapsedSeconds = Math.max(Math.round((currentTime - startTime) / SECOND_MS), 0);
  const remainingSeconds = Math.max(durationSeconds - elapsedSeconds, 0);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setCurrentTime(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, [isRunning, startTime]);

  return { remainingSeconds, restart: () => setStartTime(Date.now()) };
}
