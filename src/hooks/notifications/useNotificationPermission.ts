import { useQuery } from '@tanstack/react-query';

import { useRuntime } from '../../runtime';
import type { NotificationPermission } from '../../services/notifications';

type Result = {
  permission: NotificationPermission | undefined;
  /** Shows the system's prompt, or the phone's settings when the prompt is no longer available. */
  requestPermission: () => Promise<void>;
};

/** Reads the permission again on each return to the app, as from the phone's settings. */
export function useNotificationPermission(): Result {
  const { notifier } = useRuntime().services;
  const { data: permission, refetch } = useQuery({
    queryKey: ['notification-permission'],
    queryFn: notifier.getPermission,
    networkMode: 'always',
    staleTime: 0,
  });
  return {
    permission,
    requestPermission: async () => {
      await (permission === 'blocked' ? notifier.openSettings() : notifier.requestPermission());
      await refetch();
    },
  };
}
