import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const DEFAULT_INTERVAL_MS = 30_000;

/** The current time, updated every `intervalMs` and when the app returns to the foreground. */
export function useNow(intervalMs = DEFAULT_INTERVAL_MS): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const updateNow = () => setNow(Date.now());
    const interval = setInterval(updateNow, intervalMs);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, [intervalMs]);
  return now;
}
