import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useQueueActions } from '../../offline/useQueue';
import { formatFullDate } from '../../utils/dateFormats';
import { joinDetails } from '../../utils/text';
import type { EntryDraft } from '../../utils/timeEntryForm';
import { formatEntryTimeRange } from '../../utils/timeEntryLabels';
import { useApiMutation } from '../api/useApiMutation';
import { useClearTimer } from '../timer/useTimer';

type Entry = Schemas['TimeEntry'];

/** Edits `entry` on the server, or queues a new entry under `clientId`. */
export function useSaveTimeEntry(entry: Entry | undefined, clientId: string) {
  const { t } = useTranslation();
  const { submitItem } = useQueueActions();
  const clearTimer = useClearTimer();
  const updateEntry = useApiMutation(
    ['time_entry'],
    (api, { id, order_id: storedOrderId, draft }: Entry & { draft: EntryDraft }) => {
      // An unchanged order is left out, because its provider may have been unassigned since.
      const orderId = draft.order_id === storedOrderId ? undefined : draft.order_id;
      return api.patch('/time-entries/{id}', { id, body: { ...draft, order_id: orderId } });
    },
  );

  return async function saveTimeEntry(draft: EntryDraft): Promise<'sent' | 'queued'> {
    if (entry) {
      await updateEntry.mutateAsync({ ...entry, draft });
      return 'sent';
    }
    const outcome = await submitItem({
      clientId,
      kind: 'time_entry',
      path: '/time-entries',
      body: draft,
      entities: ['time_entry'],
      summary: joinDetails(
        t('timesheets.entry'),
        formatFullDate(draft.date),
        formatEntryTimeRange(draft),
        draft.notes,
      ),
    });
    clearTimer(clientId);
    return outcome;
  };
}
