import dayjs from 'dayjs';

import type { Schemas } from '../api/types';
import type { TimeEntryPrefill } from '../navigation/types';
import {
  addDays,
  convertTimeToMinutes,
  convertToInstant,
  MINUTES_PER_DAY,
  type Period,
} from './dates';

export type Shift = Schemas['Shift'];

/** A local date and times. An `end` at or before `start` falls on the next date. */
export type LocalInterval = { date: string; start: string; end: string };

export function getDurationMinutes({ start, end }: Omit<LocalInterval, 'date'>): number {
  const minutes = convertTimeToMinutes(end) - convertTimeToMinutes(start);
  return minutes > 0 ? minutes : minutes + MINUTES_PER_DAY;
}

/** The bounds of `interval` in minutes since the start of `originDate`. */
export function getMinuteRange(interval: LocalInterval, originDate: string) {
  const dateOffset = (Date.parse(interval.date) - Date.parse(originDate)) / 60_000;
  const startMinute = dateOffset + convertTimeToMinutes(interval.start);
  return { startMinute, endMinute: startMinute + getDurationMinutes(interval) };
}

export function intervalsOverlap(first: LocalInterval, second: LocalInterval): boolean {
  const firstRange = getMinuteRange(first, first.date);
  const secondRange = getMinuteRange(second, first.date);
  return (
    firstRange.startMinute < secondRange.endMinute && firstRange.endMinute > secondRange.startMinute
  );
}

export function convertToInstants({ date, start, end }: LocalInterval, timeZone: string) {
  const endDate = end <= start ? addDays(date, 1) : date;
  return {
    starts_at: convertToInstant({ date, time: start }, timeZone),
    ends_at: convertToInstant({ date: endDate, time: end }, timeZone),
  };
}

export function formatTimeRange({ start, end }: Omit<LocalInterval, 'date'>): string {
  return `${start}–${end}`;
}

export function getShiftPhase(shift: Shift, now: number): 'upcoming' | 'current' | 'past' {
  if (now < Date.parse(shift.starts_at)) return 'upcoming';
  return now < Date.parse(shift.ends_at) ? 'current' : 'past';
}

export function buildShiftPrefill(shift: Shift): TimeEntryPrefill {
  const { date, start, end, ends_next_day, member_id, order_id } = shift;
  const { number: order_number, contract_id } = shift.order ?? {};
  return { date, start, end, ends_next_day, member_id, order_id, order_number, contract_id };
}

/** `seg` */
export function formatWeekday(date: string): string {
  return dayjs(date).format('ddd');
}

/** 0 is Monday, as in the API. */
export function getWeekdayIndex(date: string): number {
  return (dayjs(date).day() + 6) % 7;
}

/** A timer can be started for a shift that is under way, or that starts later `today`. */
export function isShiftStartable(shift: Shift, now: number, today: string): boolean {
  return getShiftPhase(shift, now) !== 'past' && shift.date <= today;
}

export function isShiftInPeriod(shift: Shift, { date_from, date_to }: Period): boolean {
  return shift.date <= date_to && getMinuteRange(shift, date_from).endMinute > 0;
}

/** False for a shift without an order, or whose order has no location. */
export function isAwayFromOrder({ order, location_id }: Pick<Shift, 'order' | 'location_id'>) {
  return !!order?.location_id && order.location_id !== location_id;
}
