const MIN_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

/** Doubles with each failure. The jitter spreads the phones that one outage disconnected together. */
export function getBackoffDelay(failureCount: number): number {
  return Math.min(MIN_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS) * (0.5 + Math.random() / 2);
}
