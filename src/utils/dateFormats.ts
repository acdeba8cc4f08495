import dayjs from 'dayjs';
import { t } from 'i18next';

import { addDays, convertToZone, getToday, type Period } from './dates';
import { capitalize } from './text';

/** `14 jan`, with the year when it is not that of `today`. */
export function formatDay(date: string, today: string): string {
  return dayjs(date).format(date.slice(0, 4) === today.slice(0, 4) ? 'D MMM' : 'D MMM YYYY');
}

/** `14 jan 2027` */
export function formatFullDate(date: string): string {
  return dayjs(date).format('D MMM YYYY');
}

/** `Hoje, 14 jan` or `Terça, 12 jan` */
export function formatDayHeading(date: string, today: string): string {
  const relativeNames = {
    [addDays(today, -1)]: t('common.yesterday'),
    [today]: t('common.today'),
    [addDays(today, 1)]: t('common.tomorrow'),
  };
  const name = relativeNames[date] ?? capitalize(dayjs(date).format('dddd').replace('-feira', ''));
  return `${name}, ${formatDay(date, today)}`;
}

/** `jan 2027` */
export function formatMonth(date: string): string {
  return dayjs(date).format('MMM YYYY');
}

export function formatPeriod({ date_from, date_to }: Period, today: string): string {
  if (date_from === date_to) return formatDay(date_from, today);
  // Within one year, only the end names it.
  const isOneYear = date_from.slice(0, 4) === date_to.slice(0, 4);
  return `${formatDay(date_from, isOneYear ? date_to : today)} – ${formatDay(date_to, today)}`;
}

/** `11 jan, 09:12` in `timeZone`. */
export function formatInstant(instant: string | number, timeZone: string): string {
  const { date, time } = convertToZone(instant, timeZone);
  return `${formatDay(date, getToday(timeZone))}, ${time}`;
}
