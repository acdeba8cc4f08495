import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useReviewEntries } from '../../hooks/timesheets/useReviewEntries';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useFeedback } from '../feedback/FeedbackContext';
import { OfflineHint } from '../feedback/OfflineHint';
import { TextSheet } from '../form/TextSheet';
import { Button } from '../ui/Button';
import { Row } from '../ui/Stack';

type Props = { entries: readonly Schemas['TimeEntry'][]; onReviewed?: () => void };

const COMMON_REASONS = ['wrongTime', 'wrongContract', 'duplicate', 'missingDetails'] as const;

/** Reject, which asks for a reason, and Approve. */
export function ReviewButtons({ entries, onReviewed }: Props) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const isOnline = useIsOnline();
  const review = useReviewEntries(entries);
  const [isRejecting, setIsRejecting] = useState(false);

  async function rejectEntries(reason: string): Promise<void> {
    await review.mutateAsync({ verb: 'reject', reason });
    onReviewed?.();
  }

  function approveEntries(): void {
    review.mutate(
      { verb: 'approve' },
      { onSuccess: onReviewed, onError: (error) => showToast(error.message, 'danger') },
    );
  }

  return (
    <>
      <Row>
        <Button
          label={t('timesheets.review.reject')}
          variant="danger"
          grow
          disabled={!isOnline || review.isPending}
          onPress={() => setIsRejecting(true)}
        />
        <Button
          label={t('timesheets.review.approve')}
          icon={Check}
          grow
          loading={review.isPending && !isRejecting}
          disabled={!isOnline}
          onPress={approveEntries}
        />
      </Row>
      <OfflineHint />
      <TextSheet
        title={t('timesheets.review.rejectTitle', { count: entries.length })}
        label={t('timesheets.review.reason')}
        hint={t('timesheets.review.reasonHint')}
        suggestions={COMMON_REASONS.map((name) => t(`timesheets.review.reasons.${name}`))}
        submitLabel={t('timesheets.review.confirmReject')}
        destructive
        isVisible={isRejecting}
        onSubmit={rejectEntries}
        onClose={() => setIsRejecting(false)}
      />
    </>
  );
}
