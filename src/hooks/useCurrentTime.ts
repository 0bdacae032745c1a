import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Returns epoch milliseconds, refreshed every `intervalMs` and whenever the app returns to the foreground. */
export function useCurrentTime(intervalMs = millisecondsInMinute): number {
  const [nowEpochMs, setNowEpochMs] = useState(() => Date.now());

  useEffect(() => {
    const refreshTime = () => setNowEpochMs(Date.now());
    const interval = setInterval(refreshTime, intervalMs);
    const subscription = AppState.addEventListener('change', refreshTime);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, [intervalMs]);

  return nowEpochMs;
}
