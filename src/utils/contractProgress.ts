import { t } from 'i18next';

import type { Schemas } from '../api/types';
import { formatCurrency, formatDecimal, formatDuration } from './numbers';

type Contract = Schemas['Contract'];

function describeProgress(consumed: string, budget: string | null): string {
  return budget
    ? t('contracts.progress', { consumed, budget })
    : t('contracts.noBudget', { consumed });
}

export function describeValueProgress({ consumed_value, budget_amount }: Contract): string {
  return describeProgress(
    formatCurrency(consumed_value ?? 0),
    budget_amount && formatCurrency(budget_amount),
  );
}

export function describeHoursProgress({ consumed_minutes, budget_hours }: Contract): string {
  return describeProgress(
    formatDuration(consumed_minutes ?? 0),
    budget_hours && `${formatDecimal(budget_hours)}h`,
  );
}

/** Describes the budget that is closest to running out. */
export function describeContractProgress(contract: Contract): string {
  const isLimitedByHours = contract.progress_percent !== contract.value_percent;
  return isLimitedByHours ? describeHoursProgress(contract) : describeValueProgress(contract);
}
