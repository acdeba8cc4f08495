import { t } from 'i18next';

import type { Schemas } from '../api/types';
import type { Tone } from '../theme/theme';
import { formatDay } from './dateFormats';
import { formatDecimal } from './numbers';
import { joinDetails } from './text';
import { formatEntryAmount, formatEntryTimeRange } from './timeEntryLabels';

type TimeEntryImport = Schemas['TimeEntryImport'];
type ImportState = Schemas['ImportStatus'] | 'undone';

export const IMPORT_FILE_MAX_BYTES = 5 * 1024 * 1024;
const MAX_LISTED_ROW_COUNT = 5;
const STATE_TONES: Record<ImportState, Tone> = {
  queued: 'brand',
  running: 'brand',
  done: 'success',
  failed: 'danger',
  undone: 'neutral',
};

export function isImportUnfinished({ status }: TimeEntryImport): boolean {
  return status === 'queued' || status === 'running';
}

export function describeImportState(record: TimeEntryImport): { label: string; tone: Tone } {
  const state = record.undone_at ? 'undone' : record.status;
  return { label: t(`imports.states.${state}`), tone: STATE_TONES[state] };
}

/** Options for a plural message: `count` selects the form, and `total` is the formatted number. */
export function buildCountOptions(count: number): { count: number; total: string } {
  return { count, total: formatDecimal(count) };
}

export function formatFileSize(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1024);
  return kilobytes < 1024 ? `${kilobytes} KB` : `${formatDecimal(kilobytes / 1024, 1)} MB`;
}

/** `4 jan · 08:00–12:30 · 4h 00`, without the parts that could not be read. */
export function describeImportEntry(entry: Schemas['ImportEntry'], today: string): string {
  const { date, start, end, kind, minutes } = entry;
  return joinDetails(
    date && formatDay(date, today),
    start && end && formatEntryTimeRange({ ...entry, start, end }),
    kind && minutes !== null && formatEntryAmount({ ...entry, kind, minutes }),
  );
}

export function describeSkippedRows(rowNumbers: number[]): string {
  const listedNumbers = rowNumbers.slice(0, MAX_LISTED_ROW_COUNT).join(', ');
  return t('imports.preview.skipped', {
    count: rowNumbers.length,
    numbers: rowNumbers.length > MAX_LISTED_ROW_COUNT ? `${listedNumbers}…` : listedNumbers,
  });
}
