import type { Schemas } from '../../api/types';

export type TimeEntryFilters = {
  member_id?: string;
  contract_id?: string;
  order_id?: string;
  status?: Schemas['EntryStatus'];
  date_from?: string;
  date_to?: string;
};

/** With `client_id`, the timer of that id is cleared once the entry is saved. */
export type TimeEntryPrefill = Partial<Schemas['TimeEntryCreateRequest']> & {
  /** Labels for a contract or an order that has closed, and so is not among the options. */
  contract_name?: string | null;
  order_number?: number | null;
};

export type TimesheetRoutes = {
  TimeEntries: TimeEntryFilters | undefined;
  TimeEntryDetail: { id: string };
  TimeEntryEditor: { id?: string; prefill?: TimeEntryPrefill } | undefined;
  WeekSheet: undefined;
};
