import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Schemas } from '../../api/types';
import { useReviewEntries } from '../../hooks/timesheets/useReviewEntries';
import { useForm } from '../../hooks/useForm';
import { useIsOnline } from '../../hooks/useIsOnline';
import { requiredText } from '../../utils/validation';
import { useFeedback } from '../feedback/FeedbackContext';
import { Notice } from '../feedback/Notice';
import { OfflineHint } from '../feedback/OfflineHint';
import { TextField } from '../form/TextField';
import { Sheet } from '../layout/Sheet';
import { Button } from '../ui/Button';
import { Chip, ChipRow } from '../ui/Chip';
import { Row } from '../ui/Stack';

type Props = { entries: readonly Schemas['TimeEntry'][]; onReviewed?: () => void };

const rejectionSchema = z.object({ reason: requiredText });
const COMMON_REASONS = ['wrongTime', 'wrongContract', 'duplicate', 'missingDetails'] as const;

/** Reject, which asks for a reason, and Approve. */
export function ReviewButtons({ entries, onReviewed }: Props) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const isOnline = useIsOnline();
  const review = useReviewEntries(entries);
  const [isRejecting, setIsRejecting] = useState(false);
  const form = useForm({
    schema: rejectionSchema,
    initialValues: { reason: '' },
    onSubmit: async ({ reason }) => {
      await review.mutateAsync({ verb: 'reject', reason });
      setIsRejecting(false);
      onReviewed?.();
    },
  });
  const reasonField = form.bind('reason');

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
      <Sheet
        title={t('timesheets.review.rejectTitle', { count: entries.length })}
        isVisible={isRejecting}
        onClose={() => setIsRejecting(false)}
      >
        <ChipRow>
          {COMMON_REASONS.map((name) => t(`timesheets.review.reasons.${name}`)).map((reason) => (
            <Chip
              key={reason}
              label={reason}
              selected={reason === reasonField.value}
              onPress={() => reasonField.onChange(reason)}
            />
          ))}
        </ChipRow>
        <TextField
          label={t('timesheets.review.reason')}
          hint={t('timesheets.review.reasonHint')}
          multiline
          {...reasonField}
        />
        {form.error && !reasonField.error && <Notice tone="danger" message={form.error} />}
        <Button
          label={t('timesheets.review.confirmReject')}
          variant="danger"
          loading={form.isSubmitting}
          onPress={form.submit}
        />
      </Sheet>
    </>
  );
}
