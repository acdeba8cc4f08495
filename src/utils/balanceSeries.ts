import { t } from 'i18next';

import type { Schemas } from '../api/types';
import { formatDay } from './dateFormats';
import { formatCurrency } from './numbers';

type BalanceHistory = Schemas['BalanceHistory'];
type BalancePoint = { date: string; amount: string; isForecast: boolean };

/** The actual balance up to today, then the forecast. */
export function listBalancePoints({ days, today }: BalanceHistory): BalancePoint[] {
  return days.map(({ date, balance, forecast }) =>
    forecast !== null && date > today
      ? { date, amount: forecast, isForecast: true }
      : { date, amount: balance, isForecast: false },
  );
}

/** Today, or the last day of a period that does not contain it. */
export function findCurrentIndex({ days, today }: BalanceHistory): number {
  const todayIndex = days.findIndex(({ date }) => date === today);
  return todayIndex === -1 ? days.length - 1 : todayIndex;
}

export function splitChartValues(points: BalancePoint[]) {
  const convertToNumber = ({ amount }: BalancePoint) => Number(amount);
  return {
    values: points.filter((point) => !point.isForecast).map(convertToNumber),
    forecastValues: points.filter((point) => point.isForecast).map(convertToNumber),
  };
}

export function describePointDate({ date, isForecast }: BalancePoint, today: string): string {
  return t(isForecast ? 'finance.balance.forecastOn' : 'finance.balance.on', {
    date: formatDay(date, today),
  });
}

/** The figure to compare `point` with: the period's forecast, or else where the period starts. */
export function describeReference(history: BalanceHistory, point: BalancePoint) {
  const { days, today } = history;
  const day = point.isForecast ? days[0] : days.at(-1);
  if (!day?.forecast)
    return { label: t('finance.balance.starting'), amount: history.starting_balance };
  return {
    label: t('finance.balance.forecastOn', { date: formatDay(day.date, today) }),
    amount: day.forecast,
  };
}

/** The chart in words, for screen readers. */
export function summarizeBalance(history: BalanceHistory): string {
  const points = listBalancePoints(history);
  const keyPoints = new Set([points[findCurrentIndex(history)], points.at(-1)]);
  const sentences = [...keyPoints]
    .filter((point) => point !== undefined)
    .map((point) => `${describePointDate(point, history.today)}: ${formatCurrency(point.amount)}.`);
  const start = t('finance.balance.summary', { amount: formatCurrency(history.starting_balance) });
  return [start, ...sentences].join(' ');
}
