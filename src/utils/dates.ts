/** Date arithmetic on plain values: a date is `YYYY-MM-DD` and a time is `HH:MM`. */
import dayjs from 'dayjs';

export type Period = { date_from: string; date_to: string };
export type ZonedDateTime = { date: string; time: string };

export const MINUTES_PER_DAY = 24 * 60;

const DATE_FORMAT = 'YYYY-MM-DD';
const formattersByZone = new Map<string, Intl.DateTimeFormat>();

export function addDays(date: string, dayCount: number): string {
  return dayjs(date).add(dayCount, 'day').format(DATE_FORMAT);
}

export function addMonths(date: string, monthCount: number): string {
  return dayjs(date).add(monthCount, 'month').format(DATE_FORMAT);
}

/** Monday to Sunday. */
export function getWeekPeriod(date: string): Period {
  const monday = addDays(date, -((dayjs(date).day() + 6) % 7));
  return { date_from: monday, date_to: addDays(monday, 6) };
}

export function getMonthPeriod(date: string): Period {
  return {
    date_from: dayjs(date).startOf('month').format(DATE_FORMAT),
    date_to: dayjs(date).endOf('month').format(DATE_FORMAT),
  };
}

export function listDates({ date_from, date_to }: Period): string[] {
  const dates = [];
  for (let date = date_from; date <= date_to; date = addDays(date, 1)) dates.push(date);
  return dates;
}

export function convertTimeToMinutes(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** Wraps past midnight. */
export function convertMinutesToTime(minutes: number): string {
  return new Date(minutes * 60_000).toISOString().slice(11, 16);
}

function getZoneFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  formattersByZone.set(timeZone, formatter);
  return formatter;
}

/** Hermes formats with the OS, which may ignore `hourCycle` and print `02:30 PM` or `24:30`. */
function parseHour(hour: string, formattedText: string): string {
  const dayPeriod = /[AP]M/i.exec(formattedText)?.[0].toUpperCase();
  const hourOfDay = dayPeriod
    ? (Number(hour) % 12) + (dayPeriod === 'PM' ? 12 : 0)
    : Number(hour) % 24;
  return String(hourOfDay).padStart(2, '0');
}

/** dayjs's timezone plugin is not used: it parses `toLocaleString` output, which Hermes rejects. */
export function convertToZone(instant: string | number, timeZone: string): ZonedDateTime {
  const text = getZoneFormatter(timeZone).format(new Date(instant));
  const [month, day, year, hour = '', minute] = text.match(/\d+/g) ?? [];
  return { date: `${year}-${month}-${day}`, time: `${parseHour(hour, text)}:${minute}` };
}

export function convertToInstant({ date, time }: ZonedDateTime, timeZone: string): string {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  const getOffsetMs = (instantMs: number) => {
    const zoned = convertToZone(instantMs, timeZone);
    return Date.parse(`${zoned.date}T${zoned.time}:00Z`) - instantMs;
  };
  // The second lookup corrects the offset across a daylight-saving change.
  return new Date(wallClockMs - getOffsetMs(wallClockMs - getOffsetMs(wallClockMs))).toISOString();
}

export function getToday(timeZone: string): string {
  return convertToZone(Date.now(), timeZone).date;
}
