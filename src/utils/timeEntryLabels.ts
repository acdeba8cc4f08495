import Big from 'big.js';
import { t } from 'i18next';

import type { Schemas } from '../api/types';
import { formatDayHeading, formatFullDate } from './dateFormats';
import { formatCurrency, formatDecimal, formatDuration } from './numbers';
import { joinDetails } from './text';
import type { EntryInterval } from './timeEntryValue';

type FieldChange = Schemas['EntryFieldChange'];
type EntryAmount = { kind: Schemas['EntryKind']; minutes: number; quantity?: string | null };

/** `08:00–17:00`, or `22:00–06:00 (+1)` when it ends on the next day. */
export function formatEntryTimeRange({ start, end, ends_next_day }: EntryInterval): string {
  return `${start}–${end}${ends_next_day ? ' (+1)' : ''}`;
}

/** What the value is based on: `4h 00`, `Diária` or `8 peças`. */
export function formatEntryAmount({ kind, minutes, quantity }: EntryAmount): string {
  if (kind === 'hourly') return formatDuration(minutes);
  if (kind === 'daily') return t('timesheets.kinds.daily');
  const pieceCount = Big(quantity ?? 0);
  const quantityText = formatDecimal(pieceCount);
  return pieceCount.eq(1)
    ? t('timesheets.onePiece')
    : t('timesheets.pieces', { quantity: quantityText });
}

/** `8h` or `7h30`, for a cell of a grid. */
export function formatCompactDuration(minutes: number): string {
  const remainder = minutes % 60;
  return `${Math.floor(minutes / 60)}h${remainder ? String(remainder).padStart(2, '0') : ''}`;
}

export function formatDistance(meters: number): string {
  return meters < 1000 ? `${meters} m` : `${formatDecimal(Big(meters).div(1000).round(1))} km`;
}

function describeFieldChange(change: FieldChange): string {
  const formatters: Partial<Record<typeof change.field, (value: string) => string>> = {
    date: formatFullDate,
    start: (time) => time.slice(0, 5),
    end: (time) => time.slice(0, 5),
    break_min: (minutes) => t('timesheets.minutes', { minutes }),
    kind: (kind) => t(`timesheets.kinds.${kind as Schemas['EntryKind']}`),
    quantity: (quantity) => formatDecimal(quantity),
    value: formatCurrency,
  };
  const field = t(`timesheets.fields.${change.field}`);
  const formatValue = formatters[change.field];
  if (!formatValue) return t('timesheets.history.fieldChanged', { field });
  const [before, after] = [change.before, change.after].map((value) =>
    value === null ? '—' : formatValue(value),
  );
  return `${field}: ${before} → ${after}`;
}

/** The lines of one edit, such as `Fim: 12:00 → 13:00`. Only piecework shows its quantity. */
export function describeFieldChanges(changes: FieldChange[]): string[] {
  const kindChange = changes.find(({ field }) => field === 'kind');
  const hidesQuantity = kindChange && ![kindChange.before, kindChange.after].includes('piecework');
  return changes
    .filter(({ field }) => field !== 'quantity' || !hidesQuantity)
    .map(describeFieldChange);
}

/** For screen readers: `Terça, 12 jan · 8h 00 · Aprovado`. */
export function describeDayCell(cell: Schemas['WeekSheetCell'], today: string): string {
  return joinDetails(
    formatDayHeading(cell.date, today),
    formatDuration(cell.minutes),
    cell.status && t(`timesheets.status.${cell.status}`),
    cell.is_missing && t('timesheets.weekSheet.missing'),
  );
}
