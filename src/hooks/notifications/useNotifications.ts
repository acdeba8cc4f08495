import { useCallback } from 'react';

import { invalidateEntities } from '../../api/queryClient';
import type { Schemas } from '../../api/types';
import { openNotificationTarget } from '../../navigation/openRecord';
import { useRuntime } from '../../runtime';
import type { PushMessage } from '../../services/notifications';
import { useApiMutation } from '../api/useApiMutation';
import { useApiQuery } from '../api/useApiQuery';
import { usePagedQuery } from '../api/usePagedQuery';
import { useMe } from '../session/useMe';

const ENTITIES = ['notification'] as const;

export function useNotifications(isUnreadOnly: boolean) {
  const query = isUnreadOnly ? { read: false } : undefined;
  return usePagedQuery('/notifications', { query, entities: ENTITIES });
}

export function useUnreadCount(): number {
  return useApiQuery('/notifications/summary', { entities: ENTITIES }).data?.unread_count ?? 0;
}

export function useMarkAllRead() {
  return useApiMutation(ENTITIES, (api) => api.post('/notifications/read-all'));
}

/** Opens the record at once. If marking fails, the notification stays unread. */
export function useOpenNotification(): (notification: PushMessage) => void {
  const { role } = useMe();
  const { mutate: markRead } = useApiMutation(ENTITIES, (api, id: string) =>
    api.post('/notifications/{id}/read', { id }),
  );
  return useCallback(
    (notification) => {
      markRead(notification.id);
      openNotificationTarget(notification, role);
    },
    [markRead, role],
  );
}

export function useNotificationSettings() {
  return useApiQuery('/me/notification-settings', { entities: ENTITIES });
}

/** Stays pending until the settings are refetched, so that a switch never jumps back. */
export function useSaveNotificationSettings() {
  const { queryClient } = useRuntime();
  return useApiMutation([], async (api, body: Partial<Schemas['NotificationSettings']>) => {
    await api.patch('/me/notification-settings', { body });
    await invalidateEntities(queryClient, ENTITIES);
  });
}
