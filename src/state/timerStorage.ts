/** Each member's timer. It is outside the Redux store because it outlives the session. */
import { createSerialExecutor } from '../utils/serialExecutor';
import { readJson, writeJson } from '../utils/storage';
import type { Timer } from '../utils/timer';

export type TimerChange = (timer: Timer | null) => Timer | null;

const timersByMember = new Map<string, Timer | null>();
const listeners = new Set<() => void>();
const runSerially = createSerialExecutor();

export function subscribeToTimers(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Undefined until the first `updateTimer` for `memberId` has read storage. */
export function getTimer(memberId: string): Timer | null | undefined {
  return timersByMember.get(memberId);
}

/** Runs one change at a time, and publishes it only after storage accepted it. */
export function updateTimer(memberId: string, change: TimerChange): Promise<void> {
  const key = `@prumo/timer:v1:${memberId}`;
  return runSerially(async () => {
    const timer = getTimer(memberId) ?? (await readJson<Timer>(key));
    const changedTimer = change(timer);
    if (changedTimer !== timer) await writeJson(key, changedTimer);
    timersByMember.set(memberId, changedTimer);
    listeners.forEach((listener) => listener());
  });
}
