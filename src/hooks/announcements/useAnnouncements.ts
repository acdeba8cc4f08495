import { useEffect } from 'react';

import type { Schemas } from '../../api/types';
import { useApiMutation } from '../api/useApiMutation';
import { useApiQuery } from '../api/useApiQuery';
import { useClientId } from '../api/useClientId';
import { usePagedQuery } from '../api/usePagedQuery';
import { useIsOnline } from '../useIsOnline';

// The read counts depend on who is active.
const ENTITIES = ['announcement', 'member'] as const;

export function useAnnouncements(query?: { read: boolean; limit: number }) {
  return usePagedQuery('/announcements', { query, entities: ENTITIES });
}

export function useAnnouncement(id: string) {
  return useApiQuery('/announcements/{id}', { id, entities: ENTITIES, listPath: '/announcements' });
}

export function useAnnouncementReceipts(id: string) {
  return usePagedQuery('/announcements/{id}/receipts', { id, entities: ENTITIES, loadAll: true });
}

/** Marks an unread announcement while it is on screen, as soon as the app is online. */
export function useMarkAnnouncementRead({ id, read }: Schemas['Announcement']): void {
  const isOnline = useIsOnline();
  const { mutate: markRead } = useApiMutation(['announcement', 'notification'], (api) =>
    api.post('/announcements/{id}/read', { id }),
  );
  useEffect(() => {
    if (isOnline && !read) markRead();
  }, [id, isOnline, read, markRead]);
}

/** Publishes an announcement, or edits the one with `id`. */
export function useSaveAnnouncement(id: string | undefined) {
  const clientId = useClientId();
  return useApiMutation(['announcement'], (api, body: Schemas['AnnouncementCreateRequest']) =>
    id
      ? api.patch('/announcements/{id}', { id, body })
      : api.post('/announcements', { body: { ...body, client_id: clientId } }),
  );
}

export function useDeleteAnnouncement(id: string) {
  return useApiMutation(['announcement'], (api) => api.delete('/announcements/{id}', { id }));
}
