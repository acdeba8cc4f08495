import { useEffect } from 'react';

import { isImportUnfinished } from '../../utils/imports';
import { useApiMutation } from '../api/useApiMutation';
import { useApiQuery } from '../api/useApiQuery';
import { usePagedQuery } from '../api/usePagedQuery';

// Approving or editing an entry changes whether its import can be undone.
const ENTITIES = ['time_entry_import', 'time_entry'] as const;
const POLL_INTERVAL_MS = 1000;

export function useImports() {
  return usePagedQuery('/time-entries/imports', { entities: ['time_entry_import'] });
}

/** Polls while the job runs, so that its result arrives without the event stream too. */
export function useImport(id: string) {
  const query = useApiQuery('/time-entries/imports/{id}', { id, entities: ENTITIES });
  const { data, refetch } = query;
  const isUnfinished = data !== undefined && isImportUnfinished(data);
  useEffect(() => {
    if (!isUnfinished) return;
    const timer = setInterval(() => void refetch({ cancelRefetch: false }), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isUnfinished, refetch]);
  return query;
}

export function useUndoImport(id: string) {
  return useApiMutation(ENTITIES, (api) => api.post('/time-entries/imports/{id}/undo', { id }));
}
