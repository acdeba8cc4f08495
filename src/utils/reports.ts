import dayjs from 'dayjs';
import { t } from 'i18next';

import type { Role, Schemas } from '../api/types';
import { formatDayHeading, formatMonth } from './dateFormats';
import type { Period } from './dates';
import { capitalize } from './text';

type Work = Schemas['WorkTotals'];

export type ReportType =
  'hours-by-person' | 'time-entries' | 'contract-progress' | 'cash-flow' | 'stock-movements';

const PROVIDER_REPORTS: ReportType[] = ['hours-by-person', 'time-entries'];
const MAX_RANKED_COUNT = 5;

export const REPORTS_BY_ROLE: Record<Role, ReportType[]> = {
  admin: [...PROVIDER_REPORTS, 'contract-progress', 'cash-flow', 'stock-movements'],
  staff: [...PROVIDER_REPORTS, 'contract-progress', 'stock-movements'],
  provider: PROVIDER_REPORTS,
};

export function hasWork(work: Work): boolean {
  return work.approved_count + work.pending_count > 0;
}

/** Approved and pending hours, which only size the marks of a chart. */
export function getChartHours(work: Work): number[] {
  return [work.approved_minutes / 60, work.pending_minutes / 60];
}

/** The rows with the most hours, the largest first. */
export function rankByHours<Row extends { work: Work }>(rows: Row[]): Row[] {
  const countMinutes = ({ work }: Row) => work.approved_minutes + work.pending_minutes;
  return rows
    .filter((row) => hasWork(row.work))
    .sort((first, second) => countMinutes(second) - countMinutes(first))
    .slice(0, MAX_RANKED_COUNT);
}

export function listActiveFirst<Row extends { work: Work }>(rows: Row[]): Row[] {
  return [
    ...rows.filter(({ work }) => hasWork(work)),
    ...rows.filter(({ work }) => !hasWork(work)),
  ];
}

/** The server divides a period into days, months or years; the first and last may be partial. */
function getBucketUnit(series: Period[]): 'day' | 'month' | 'year' {
  if (series.every(({ date_from, date_to }) => date_from === date_to)) return 'day';
  const isMonthly = series.every(({ date_from, date_to }) =>
    dayjs(date_from).isSame(date_to, 'month'),
  );
  return isMonthly ? 'month' : 'year';
}

/** `short` labels a chart's axis, and `long` a row. */
export function createBucketFormatter(series: Period[], today: string) {
  const unit = getBucketUnit(series);
  return ({ date_from: date }: Period): { short: string; long: string } => {
    if (unit === 'day') {
      return { short: dayjs(date).format('D MMM'), long: formatDayHeading(date, today) };
    }
    const label = unit === 'month' ? formatMonth(date) : date.slice(0, 4);
    return { short: label, long: capitalize(label) };
  };
}

export function buildReportFileName(type: ReportType, { date_from, date_to }: Period): string {
  return `${t(`reports.types.${type}.fileName`)}_${date_from}_${date_to}.csv`;
}
