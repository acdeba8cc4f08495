import Big from 'big.js';
import { t } from 'i18next';

import type { Schemas } from '../api/types';
import { getMonthPeriod, type Period } from './dates';
import { formatDuration, sumDecimals } from './numbers';
import { joinDetails, removeAccents } from './text';

export type Adjustment = Schemas['AdjustmentInputRequest'];
type AdjustmentDirection = 'deduction' | 'addition';
type OwedWork = Schemas['OwedWork'];

export const ADJUSTMENT_MAX_COUNT = 20;

export function applyDirection(amount: string, direction: AdjustmentDirection): string {
  return (direction === 'deduction' ? Big(amount).neg() : Big(amount)).toFixed(2);
}

export function calculatePayoutAmount(workAmount: string, adjustments: Adjustment[]): string {
  return sumDecimals([workAmount, ...adjustments.map((adjustment) => adjustment.amount)]);
}

/** From the oldest owed entry to today, or to the newest owed entry when that is later. */
export function suggestPayoutPeriod(owedWork: OwedWork[], today: string): Period {
  const dates = owedWork
    .flatMap((work) => [work.first_date, work.last_date])
    .filter((date) => date !== null)
    .sort();
  const lastDate = dates.at(-1) ?? today;
  return {
    date_from: dates[0] ?? getMonthPeriod(today).date_from,
    date_to: lastDate > today ? lastDate : today,
  };
}

export function countPendingEntries(owedWork: OwedWork[]): number {
  return owedWork.reduce((total, work) => total + work.pending_count, 0);
}

export function filterPayableWork(owedWork: OwedWork[]): OwedWork[] {
  return owedWork.filter((work) => work.entry_count > 0);
}

export function describeWork(work: { entry_count: number; minutes: number }): string {
  return joinDetails(
    t('finance.entryCount', { count: work.entry_count }),
    formatDuration(work.minutes),
  );
}

export function buildStatementFileName({
  member_name,
  date_to,
}: Pick<Schemas['Payout'], 'member_name' | 'date_to'>): string {
  const name = removeAccents(member_name)
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, '-');
  return t('payouts.fileName', { name, date: date_to });
}
