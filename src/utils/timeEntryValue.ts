/** The value rule, for a preview that works offline. It mirrors the server's `pricing.py`. */
import Big from 'big.js';

import type { Schemas } from '../api/types';
import { convertTimeToMinutes, MINUTES_PER_DAY } from './dates';

type EntryKind = Schemas['EntryKind'];
type MemberRate = Pick<Schemas['MemberRate'], 'effective_from' | 'hourly_rate' | 'daily_rate'>;

export type EntryInterval = Pick<
  Schemas['TimeEntryCreateRequest'],
  'start' | 'end' | 'ends_next_day' | 'break_min'
>;

export type PricingInput = {
  minutes: number;
  /** Null selects the kind automatically. */
  kind: EntryKind | null;
  quantity: string | null;
  hourlyRate: string;
  dailyRate: string;
  pieceRate: string;
  hasOtherDaily: boolean;
};

export type EntryPrice = { kind: EntryKind; rate: string; value: string };

export const DAILY_MIN_MINUTES = 6 * 60;
export const MAX_WORKED_MINUTES = 16 * 60;

export function calculateWorkedMinutes(interval: EntryInterval): number {
  const end = convertTimeToMinutes(interval.end) + (interval.ends_next_day ? MINUTES_PER_DAY : 0);
  return end - convertTimeToMinutes(interval.start) - (interval.break_min ?? 0);
}

/** The earliest rates also cover every date before their own. */
export function findRateInForce(
  rates: readonly MemberRate[],
  date: string,
): MemberRate | undefined {
  const history = [...rates].sort((a, b) => (a.effective_from < b.effective_from ? -1 : 1));
  return history.filter((rate) => rate.effective_from <= date).at(-1) ?? history[0];
}

function selectAutomaticKind({ minutes, dailyRate, hasOtherDaily }: PricingInput): EntryKind {
  return minutes >= DAILY_MIN_MINUTES && Big(dailyRate).gt(0) && !hasOtherDaily
    ? 'daily'
    : 'hourly';
}

/** Rejected entries are not worked time. */
export function sumWorkedMinutes({ approved, pending }: Schemas['EntrySummary']): number {
  return approved.minutes + pending.minutes;
}

export function priceEntry(input: PricingInput): EntryPrice {
  const kind = input.kind ?? selectAutomaticKind(input);
  const { rate, value } = {
    hourly: { rate: input.hourlyRate, value: Big(input.hourlyRate).times(input.minutes).div(60) },
    daily: { rate: input.dailyRate, value: Big(input.dailyRate) },
    piecework: { rate: input.pieceRate, value: Big(input.pieceRate).times(input.quantity ?? 0) },
  }[kind];
  return { kind, rate, value: value.toFixed(2, Big.roundHalfUp) };
}
