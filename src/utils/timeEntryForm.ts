import { t } from 'i18next';
import { z } from 'zod';

import type { Schemas } from '../api/types';
import type { TimeEntryPrefill } from '../navigation/types';
import type { Coordinates } from '../services/location';
import { formatDecimalInput } from './numbers';
import { calculateWorkedMinutes, MAX_WORKED_MINUTES, type EntryInterval } from './timeEntryValue';
import { optionalChoice, optionalText, positiveAmount } from './validation';

const fieldsSchema = z.object({
  member_id: optionalChoice,
  date: z.string(),
  start: z.string(),
  end: z.string(),
  ends_next_day: z.boolean(),
  break_min: z.number(),
  kind: z.enum(['hourly', 'daily', 'piecework']).nullable(),
  quantity: z.string(),
  contract_id: optionalChoice,
  order_id: optionalChoice,
  notes: optionalText,
});

export type EntryDraft = Schemas['TimeEntryCreateRequest'];
export type TimeEntryFormValues = z.input<typeof fieldsSchema>;

export function findIntervalError(
  interval: EntryInterval,
): { field: 'end' | 'break_min'; message: string } | undefined {
  if (!interval.ends_next_day && interval.end <= interval.start)
    return { field: 'end', message: t('timesheets.validation.endBeforeStart') };
  const minutes = calculateWorkedMinutes(interval);
  if (minutes <= 0) return { field: 'break_min', message: t('timesheets.validation.breakTooLong') };
  if (minutes > MAX_WORKED_MINUTES)
    return { field: 'end', message: t('timesheets.validation.tooLong') };
  return undefined;
}

export function parseQuantity({ kind, quantity }: TimeEntryFormValues): string | null {
  return kind === 'piecework' ? (positiveAmount.safeParse(quantity).data ?? null) : null;
}

export const timeEntrySchema = fieldsSchema
  .superRefine((values, context) => {
    const addError = (field: string, message: string | undefined) =>
      message && context.addIssue({ code: 'custom', path: [field], message });
    const intervalError = findIntervalError(values);
    if (intervalError) addError(intervalError.field, intervalError.message);
    if (values.kind !== 'piecework') return;
    addError('quantity', positiveAmount.safeParse(values.quantity).error?.issues[0]?.message);
    if (!values.contract_id) addError('contract_id', t('timesheets.validation.contractRequired'));
  })
  .transform((values) => ({ ...values, quantity: parseQuantity(values) }));

export function buildInitialValues(
  prefill: TimeEntryPrefill,
  { memberId, today }: { memberId: string; today: string },
): TimeEntryFormValues {
  return {
    member_id: prefill.member_id ?? memberId,
    date: prefill.date ?? today,
    start: prefill.start ?? '08:00',
    end: prefill.end ?? '12:00',
    ends_next_day: prefill.ends_next_day ?? false,
    break_min: prefill.break_min ?? 0,
    kind: prefill.kind ?? null,
    quantity: prefill.kind === 'piecework' ? formatDecimalInput(prefill.quantity) : '',
    contract_id: prefill.contract_id ?? null,
    order_id: prefill.order_id ?? null,
    notes: prefill.notes ?? '',
  };
}

/** What a repetition copies from `entry`: the work, without its date, notes and check-in. */
export function buildRepeatPrefill(entry: Schemas['TimeEntry']): TimeEntryPrefill {
  return {
    member_id: entry.member_id,
    start: entry.start,
    end: entry.end,
    ends_next_day: entry.ends_next_day,
    break_min: entry.break_min,
    kind: entry.kind_is_automatic ? null : entry.kind,
    quantity: entry.quantity,
    contract_id: entry.contract_id,
    contract_name: entry.contract_name,
    order_id: entry.order_id,
    order_number: entry.order_number,
  };
}

export function buildEditPrefill(entry: Schemas['TimeEntry']): TimeEntryPrefill {
  const { date, notes, checkin_lat, checkin_lng } = entry;
  return { ...buildRepeatPrefill(entry), date, notes, checkin_lat, checkin_lng };
}

export function getCheckInCoordinates({
  checkin_lat: lat,
  checkin_lng: lng,
}: Pick<TimeEntryPrefill, 'checkin_lat' | 'checkin_lng'>): Coordinates | null {
  return lat == null || lng == null ? null : { lat, lng };
}
