import { useEffect, useMemo, useRef, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError, createLocalError } from '../api/errors';
import { useMe } from '../hooks/session/useMe';
import { useRuntime } from '../runtime';
import { ItemLockedError } from './OfflineQueue';
import type { QueueDraft, QueueItem, QueueItemKind } from './queueItem';

const ANSWER_TIMEOUT_MS = 2_500;

export function useMemberQueueItems(memberId: string): QueueItem[] {
  const { queue } = useRuntime();
  useEffect(() => {
    void queue.load(memberId);
  }, [queue, memberId]);
  return useSyncExternalStore(queue.subscribe, () => queue.getItems(memberId));
}

/** The signed-in member's unsent items of `kind`, oldest first. */
export function useQueueItems<Body extends object>(kind: QueueItemKind): QueueItem<Body>[] {
  const items = useMemberQueueItems(useMe().member_id);
  return useMemo(
    () => items.filter((item) => item.kind === kind) as QueueItem<Body>[],
    [items, kind],
  );
}

type QueueActions = {
  /**
   * Stores `draft`, then waits briefly for the server. A refusal within that time is thrown as an
   * ApiError for the form to show. A new item then returns to the form, unless the form has closed.
   */
  submitItem: (draft: QueueDraft) => Promise<'sent' | 'queued'>;
  discardItem: (clientId: string) => Promise<void>;
};

export function useQueueActions(): QueueActions {
  const { queue } = useRuntime();
  const { member_id: memberId } = useMe();
  const { t } = useTranslation();
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  const findItem = (clientId: string) =>
    queue.getItems(memberId).find((item) => item.clientId === clientId);

  function translateError(error: unknown): never {
    if (!(error instanceof ItemLockedError)) throw error;
    const messageKey = error.reason === 'sending' ? 'itemInFlight' : 'itemConfirmed';
    throw createLocalError(`item_${error.reason}`, t(`common.errors.${messageKey}`));
  }

  return {
    submitItem: async (draft) => {
      const isNewItem = findItem(draft.clientId) === undefined;
      await queue.save(memberId, draft).catch(translateError);
      await Promise.race([
        queue.sync(),
        new Promise((resolve) => setTimeout(resolve, ANSWER_TIMEOUT_MS)),
      ]);
      const item = findItem(draft.clientId);
      if (!item?.error) return item ? 'queued' : 'sent';
      if (isNewItem && isMountedRef.current) await queue.discard(memberId, draft.clientId);
      throw new ApiError(422, item.error);
    },
    discardItem: (clientId) => queue.discard(memberId, clientId).catch(translateError),
  };
}
