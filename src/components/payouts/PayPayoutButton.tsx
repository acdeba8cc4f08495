import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Schemas } from '../../api/types';
import { usePayPayout } from '../../hooks/payouts/usePayouts';
import { useToday } from '../../hooks/session/useMe';
import { useForm } from '../../hooks/useForm';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatCurrency } from '../../utils/numbers';
import { useFeedback } from '../feedback/FeedbackContext';
import { Notice } from '../feedback/Notice';
import { OfflineHint } from '../feedback/OfflineHint';
import { DateTimeField } from '../form/DateTimeField';
import { Sheet } from '../layout/Sheet';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

type Props = { payout: Schemas['Payout'] };

const schema = z.object({ paid_on: z.string() });

export function PayPayoutButton({ payout }: Props) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const isOnline = useIsOnline();
  const payPayout = usePayPayout(payout.id);
  const [isOpen, setIsOpen] = useState(false);
  const form = useForm({
    schema,
    initialValues: { paid_on: useToday() },
    onSubmit: async (body) => {
      await payPayout.mutateAsync(body);
      setIsOpen(false);
      showToast(t('payouts.pay.done'));
    },
  });
  return (
    <>
      <Button
        label={t('payouts.pay.open')}
        icon={Check}
        disabled={!isOnline}
        onPress={() => setIsOpen(true)}
      />
      <OfflineHint />
      <Sheet title={t('payouts.pay.open')} isVisible={isOpen} onClose={() => setIsOpen(false)}>
        <AppText color="textSecondary">
          {t('payouts.pay.message', {
            amount: formatCurrency(payout.amount),
            name: payout.member_name,
          })}
        </AppText>
        <DateTimeField mode="date" label={t('payouts.pay.date')} {...form.bind('paid_on')} />
        {form.error && <Notice tone="danger" message={form.error} />}
        <Button
          label={t('payouts.pay.submit')}
          loading={form.isSubmitting}
          disabled={!isOnline}
          onPress={form.submit}
        />
        <OfflineHint />
      </Sheet>
    </>
  );
}
