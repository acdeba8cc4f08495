import { usePush } from '../hooks/notifications/usePush';
import { useLanguageSync } from '../hooks/profile/useProfile';
import { useMeRefresh } from '../hooks/session/useMeRefresh';
import { useTimerReminder } from '../hooks/timer/useTimerReminder';
import { useOwnEntriesPrefetch } from '../hooks/timesheets/useTimeEntries';
import { useOfflinePrefetch } from '../offline/useOfflinePrefetch';

/** Runs while a member is signed in. As a leaf, its updates re-render no screen. */
export function SessionTasks() {
  useMeRefresh();
  useLanguageSync();
  usePush();
  useOfflinePrefetch();
  useOwnEntriesPrefetch();
  useTimerReminder();
  return null;
}
