import { useEffect, useState } from 'react';

const REFRESH_INTERVAL_MS = 200;

/** Returns the time until `deadlineAt` on the server's clock, and 0 after it. */
export function useRemainingMs(deadlineAt: number, getServerTime: () => number): number {
  const [serverTime, setServerTime] = useState(getServerTime);

  useEffect(() => {
    const interval = setInterval(() => setServerTime(getServerTime()), REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [getServerTime]);

  return Math.max(0, deadlineAt - serverTime);
}
