import { useEffect, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useFeedback } from '../../components/feedback/FeedbackContext';
import { canReviewEntry, EntrySelection, MAX_SELECTION_SIZE } from '../../utils/entrySelection';
import type { PagedQuery } from '../api/usePagedQuery';
import { useMe } from '../session/useMe';

type Entry = Schemas['TimeEntry'];

export function useEntrySelection(query: PagedQuery<Entry>) {
  const me = useMe();
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const [selection] = useState(() => new EntrySelection());
  const [isSelecting, setIsSelecting] = useState(false);
  const hasSelection = useSyncExternalStore(
    selection.subscribe,
    () => selection.getEntries().length > 0,
  );

  const listedEntries = query.data;
  useEffect(() => selection.retainUnchanged(listedEntries ?? []), [selection, listedEntries]);

  /** Loads further pages first, up to the most entries that one approval takes. */
  async function selectUnflagged(): Promise<void> {
    setIsSelecting(true);
    let result: PagedQuery<Entry> = query;
    while (result.hasNextPage && (result.data?.length ?? 0) < MAX_SELECTION_SIZE) {
      result = await result.fetchNextPage({ cancelRefetch: false });
      if (result.isError) break;
    }
    const entries = (result.data ?? []).filter(
      (entry) => canReviewEntry(me, entry) && entry.flags.length === 0,
    );
    selection.setEntries(entries);
    setIsSelecting(false);
    if (entries.length === 0) showToast(t('timesheets.review.allFlagged'), 'danger');
  }

  const hasReviewableEntry = listedEntries?.some((entry) => canReviewEntry(me, entry)) ?? false;
  return { selection, hasSelection, hasReviewableEntry, isSelecting, selectUnflagged };
}
