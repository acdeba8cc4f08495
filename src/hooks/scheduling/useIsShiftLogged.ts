import type { QueryParams, Schemas } from '../../api/types';
import { useQueueItems } from '../../offline/useQueue';
import { intervalsOverlap, type Shift } from '../../utils/shifts';
import { usePagedQuery } from '../api/usePagedQuery';
import { useMe } from '../session/useMe';

/**
 * Tells whether a stored entry among those that match `query`, or a queued one, overlaps a shift.
 * Undefined until the entries are known.
 */
export function useIsShiftLogged(
  query: QueryParams<'get', '/time-entries'>,
): ((shift: Shift) => boolean) | undefined {
  const { member_id } = useMe();
  const storedEntries = usePagedQuery('/time-entries', { query, entities: ['time_entry'] }).data;
  const queueItems = useQueueItems<Schemas['TimeEntryCreateRequest']>('time_entry');
  if (!storedEntries) return undefined;
  const entries = [...storedEntries, ...queueItems.map(({ body }) => body)];
  return (shift) =>
    entries.some(
      (entry) =>
        (entry.member_id ?? member_id) === shift.member_id && intervalsOverlap(entry, shift),
    );
}
