/** The work timer's rules. Every instant is in milliseconds since the epoch. */
import type { TimeEntryPrefill } from '../navigation/types';
import { convertToZone } from './dates';
import { MAX_WORKED_MINUTES } from './timeEntryValue';

type TimerContext = {
  label: string;
  orderId: string | null;
  contractId: string | null;
  /** The end of the shift that the timer was started from. */
  plannedEndAt: number | null;
};

/** `id` becomes the entry's `client_id`. A stopped timer is kept until that entry is saved. */
export type Timer = TimerContext & {
  id: string;
  startedAt: number;
  breaks: { startedAt: number; endedAt: number | null }[];
  stoppedAt: number | null;
};

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const MAX_WORKED_MS = MAX_WORKED_MINUTES * MINUTE_MS;
const MAX_SPAN_MS = 24 * HOUR_MS - MINUTE_MS;
const REMINDER_AFTER_START_MS = 10 * HOUR_MS;
const REMINDER_AFTER_SHIFT_MS = 30 * MINUTE_MS;

export function createTimer(id: string, context: TimerContext, now: number): Timer {
  return { ...context, id, startedAt: now, breaks: [], stoppedAt: null };
}

function getPausedAt(timer: Timer): number | null {
  return timer.breaks.find(({ endedAt }) => endedAt === null)?.startedAt ?? null;
}

export function getTimerStatus(timer: Timer): 'running' | 'paused' | 'stopped' {
  if (timer.stoppedAt !== null) return 'stopped';
  return getPausedAt(timer) === null ? 'running' : 'paused';
}

/** Work ends where an unfinished break began. */
function getEndAt(timer: Timer, now: number): number {
  return timer.stoppedAt ?? getPausedAt(timer) ?? now;
}

function getBreakMs(timer: Timer, endAt: number): number {
  return timer.breaks.reduce(
    (sum, { startedAt, endedAt }) =>
      sum + Math.max(0, Math.min(endedAt ?? endAt, endAt) - startedAt),
    0,
  );
}

export function getWorkedMs(timer: Timer, now: number): number {
  const endAt = getEndAt(timer, now);
  return Math.max(0, endAt - timer.startedAt - getBreakMs(timer, endAt));
}

export function pauseTimer(timer: Timer, now: number): Timer {
  if (getTimerStatus(timer) !== 'running') return timer;
  return { ...timer, breaks: [...timer.breaks, { startedAt: now, endedAt: null }] };
}

/** The time since the pause or the stop counts as a break. */
export function resumeTimer(timer: Timer, now: number): Timer {
  if (getTimerStatus(timer) === 'running') return timer;
  const startedAt = getEndAt(timer, now);
  const earlierBreaks = timer.breaks
    .filter((item) => item.startedAt < startedAt)
    .map((item) => ({ ...item, endedAt: Math.min(item.endedAt ?? startedAt, startedAt) }));
  return { ...timer, stoppedAt: null, breaks: [...earlierBreaks, { startedAt, endedAt: now }] };
}

export function stopTimer(timer: Timer, now: number): Timer {
  return { ...timer, stoppedAt: Math.min(now, getEndAt(timer, now)) };
}

/** Whether stopping at `now` would give more than one entry can hold. */
export function exceedsEntryLimit(timer: Timer, now: number): boolean {
  const spanMs = getEndAt(timer, now) - timer.startedAt;
  return getWorkedMs(timer, now) > MAX_WORKED_MS || spanMs > MAX_SPAN_MS;
}

export function findEndError(timer: Timer, endAt: number): 'beforeStart' | 'tooLong' | undefined {
  if (endAt <= timer.startedAt) return 'beforeStart';
  return exceedsEntryLimit(stopTimer(timer, endAt), endAt) ? 'tooLong' : undefined;
}

export function getReminderAt({ startedAt, plannedEndAt }: Timer): number {
  const latestAt = startedAt + REMINDER_AFTER_START_MS;
  if (plannedEndAt === null || plannedEndAt <= startedAt) return latestAt;
  return plannedEndAt + REMINDER_AFTER_SHIFT_MS;
}

/** Rounds down to whole minutes, and keeps at least one minute of work. */
export function buildTimerPrefill(timer: Timer, now: number, timeZone: string): TimeEntryPrefill {
  const endAt = getEndAt(timer, now);
  const startMinute = Math.floor(timer.startedAt / MINUTE_MS);
  const endMinute = Math.max(Math.floor(endAt / MINUTE_MS), startMinute + 1);
  const start = convertToZone(startMinute * MINUTE_MS, timeZone);
  const end = convertToZone(endMinute * MINUTE_MS, timeZone);
  const breakMinutes = Math.round(getBreakMs(timer, endAt) / MINUTE_MS);
  return {
    client_id: timer.id,
    date: start.date,
    start: start.time,
    end: end.time,
    ends_next_day: end.date > start.date,
    break_min: Math.min(breakMinutes, endMinute - startMinute - 1),
    order_id: timer.orderId,
    contract_id: timer.contractId,
  };
}

/** `02:41:18`. Hours continue past 24. */
export function formatElapsed(durationMs: number): string {
  const seconds = Math.floor(durationMs / 1000);
  return [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}
