import type { Period } from '../../utils/dates';
import { useApiQuery } from '../api/useApiQuery';

export function useHoursByPersonReport(period: Period) {
  return useApiQuery('/reports/hours-by-person', {
    query: period,
    entities: ['time_entry', 'member'],
  });
}

/** The screen shows totals and series, and opens the entries in their own list. */
export function useTimeEntriesReport(period: Period) {
  return useApiQuery('/reports/time-entries', {
    query: { ...period, limit: 1 },
    entities: ['time_entry'],
  });
}

export function useContractProgressReport(period: Period) {
  return useApiQuery('/reports/contract-progress', {
    query: period,
    entities: ['time_entry', 'contract'],
  });
}

export function useCashFlowReport(period: Period) {
  return useApiQuery('/reports/cash-flow', {
    query: period,
    entities: ['transaction', 'finance_settings'],
  });
}

export function useStockMovementsReport(period: Period) {
  return useApiQuery('/reports/stock-movements', {
    query: period,
    entities: ['stock_movement', 'stock_item'],
  });
}
