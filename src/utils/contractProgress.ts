import Big from 'big.js';
import { t } from 'i18next';

import type { Schemas } from '../api/types';
import { formatCurrency, formatDecimal, formatDuration } from './numbers';

type Contract = Schemas['Contract'];

export function describeValueProgress({ consumed_value, budget_amount }: Contract): string {
  return t('contracts.progress', {
    consumed: formatCurrency(consumed_value ?? 0),
    budget: formatCurrency(budget_amount ?? 0),
  });
}

export function describeHoursProgress({ consumed_minutes, budget_hours }: Contract): string {
  return t('contracts.progress', {
    consumed: formatDuration(consumed_minutes ?? 0),
    budget: `${formatDecimal(budget_hours ?? 0)}h`,
  });
}

/** Describes the budget that is closest to running out, or the consumed value without a budget. */
export function describeContractProgress(contract: Contract): string {
  const { progress_percent, value_percent } = contract;
  if (progress_percent === null) {
    const value = Big(contract.consumed_value ?? 0);
    return value.eq(0)
      ? t('contracts.noBudget')
      : t('contracts.consumedWithoutBudget', { value: formatCurrency(value) });
  }
  const isLimitedByHours = progress_percent !== value_percent;
  return isLimitedByHours ? describeHoursProgress(contract) : describeValueProgress(contract);
}
