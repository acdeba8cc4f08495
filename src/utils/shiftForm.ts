import { t } from 'i18next';
import { z } from 'zod';

import type { ShiftPrefill } from '../navigation/types';
import { addDays, convertMinutesToTime, convertTimeToMinutes, type ZonedDateTime } from './dates';
import { noLocationDraft } from './locationDraft';
import { getDurationMinutes, getWeekdayIndex, type Shift } from './shifts';
import { optionalChoice, requiredChoice } from './validation';

const DEFAULT_START = '08:00';
const DEFAULT_DURATION_MINUTES = 120;
const DEFAULT_REPEAT_DAYS = 27;
const LATEST_SUGGESTED_START_HOUR = 20;

export const shiftSchema = z
  .object({
    order_id: optionalChoice,
    location_id: requiredChoice,
    has_location_draft: noLocationDraft,
    member_id: requiredChoice,
    date: z.string(),
    start: z.string(),
    end: z.string(),
    ends_next_day: z.boolean(),
    repeats: z.boolean(),
    repeat_weekdays: z.array(z.number()),
    repeat_until: z.string(),
    scope: z.enum(['single', 'following']),
  })
  .refine(({ start, end, ends_next_day }) => end > start || ends_next_day, {
    path: ['end'],
    error: () => t('calendar.editor.endBeforeStart'),
  })
  .refine(({ repeats, repeat_weekdays }) => !repeats || repeat_weekdays.length > 0, {
    path: ['repeat_weekdays'],
    error: () => t('calendar.repeat.noWeekday'),
  });

type ShiftValues = z.input<typeof shiftSchema>;

export function buildTimes(start: string, durationMinutes: number) {
  const end = convertMinutesToTime(convertTimeToMinutes(start) + durationMinutes);
  return { start, end, ends_next_day: end <= start };
}

export function buildRepeatDefaults(date: string) {
  return {
    repeat_weekdays: [getWeekdayIndex(date)],
    repeat_until: addDays(date, DEFAULT_REPEAT_DAYS),
  };
}

/** Today's shift starts at the next full hour, within working hours. */
function suggestStart(date: string, now: ZonedDateTime): string {
  if (date !== now.date || now.time < DEFAULT_START) return DEFAULT_START;
  const nextHour = Math.floor(convertTimeToMinutes(now.time) / 60) + 1;
  return convertMinutesToTime(Math.min(nextHour, LATEST_SUGGESTED_START_HOUR) * 60);
}

export function buildShiftValues(source: Shift | ShiftPrefill, now: ZonedDateTime): ShiftValues {
  const date = source.date ?? now.date;
  const durationMinutes = 'end' in source ? getDurationMinutes(source) : DEFAULT_DURATION_MINUTES;
  return {
    order_id: source.order_id ?? null,
    location_id: source.location_id ?? null,
    has_location_draft: false,
    member_id: source.member_id ?? null,
    date,
    ...buildTimes(source.start ?? suggestStart(date, now), durationMinutes),
    repeats: false,
    ...buildRepeatDefaults(date),
    scope: 'single',
  };
}
