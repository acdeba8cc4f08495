import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useFeedback } from '../../components/feedback/FeedbackContext';
import { useApiMutation } from '../api/useApiMutation';

type Decision = { verb: 'approve' } | { verb: 'reject'; reason: string };

/** Sends a decision on the given versions of `entries`, and reports the result in a toast. */
export function useReviewEntries(entries: readonly Schemas['TimeEntry'][]) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();

  return useApiMutation(['time_entry'], async (api, decision: Decision) => {
    const body = { entries: entries.map(({ id, version }) => ({ id, version })) };
    const { updated_ids: updatedIds, failures } = await (decision.verb === 'approve'
      ? api.post('/time-entries/approve', { body })
      : api.post('/time-entries/reject', { body: { ...body, reason: decision.reason } }));

    const successMessage = t(`timesheets.review.${decision.verb}Done`, {
      count: updatedIds.length,
    });
    const [firstFailure] = failures;
    if (!firstFailure) return showToast(successMessage);
    const partialMessage = t('timesheets.review.partial', {
      done: successMessage,
      count: failures.length,
      reason: firstFailure.message,
    });
    showToast(updatedIds.length > 0 ? partialMessage : firstFailure.message, 'danger');
  });
}
