import { PendingApprovalsCard } from '../../components/timesheets/PendingApprovalsCard';
import { ProviderWeekCard } from '../../components/timesheets/ProviderWeekCard';
import { useOwnEntriesPrefetch } from '../../hooks/timesheets/useTimeEntries';
import { TimeEntriesScreen } from '../../screens/timesheets/TimeEntriesScreen';
import { TimeEntryDetailScreen } from '../../screens/timesheets/TimeEntryDetailScreen';
import { TimeEntryEditorScreen } from '../../screens/timesheets/TimeEntryEditorScreen';
import { WeekSheetScreen } from '../../screens/timesheets/WeekSheetScreen';
import type { Domain } from '../domain';

export const timesheets: Domain = {
  screens: {
    TimeEntries: TimeEntriesScreen,
    TimeEntryDetail: TimeEntryDetailScreen,
    TimeEntryEditor: TimeEntryEditorScreen,
    WeekSheet: WeekSheetScreen,
  },
  tabs: { HoursTab: TimeEntriesScreen },
  homeCards: {
    admin: [PendingApprovalsCard],
    staff: [PendingApprovalsCard],
    provider: [ProviderWeekCard],
  },
  sessionHooks: [useOwnEntriesPrefetch],
};
