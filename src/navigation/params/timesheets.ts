export type TimeEntryFilters = {
  member_id?: string;
  contract_id?: string;
  order_id?: string;
  status?: 'pending' | 'approved' | 'rejected';
  date_from?: string;
  date_to?: string;
};

export type TimeEntryPrefill = {
  /** The new entry's `client_id`. A timer with this id is cleared once the entry is saved. */
  client_id?: string;
  date?: string;
  start?: string;
  end?: string;
  ends_next_day?: boolean;
  break_min?: number;
  member_id?: string;
  contract_id?: string | null;
  order_id?: string | null;
};

export type TimesheetRoutes = {
  TimeEntries: TimeEntryFilters | undefined;
  TimeEntryDetail: { id: string };
  TimeEntryEditor: { id?: string; prefill?: TimeEntryPrefill } | undefined;
  WeekSheet: undefined;
};
