import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Schemas } from '../../api/types';
import { useAdjustPayout } from '../../hooks/payouts/usePayouts';
import { useToday } from '../../hooks/session/useMe';
import { useForm } from '../../hooks/useForm';
import { formatPeriod } from '../../utils/dateFormats';
import { calculatePayoutAmount, type Adjustment } from '../../utils/payouts';
import { useFeedback } from '../feedback/FeedbackContext';
import { FormScreen } from '../form/FormScreen';
import { PayeeHeading } from './PayeeHeading';
import { PayoutLines } from './PayoutLines';
import { PayoutTotal } from './PayoutTotal';

type Props = { payout: Schemas['Payout'] };

const schema = z.object({ adjustments: z.custom<Adjustment[]>() });

export function AdjustmentsForm({ payout }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const today = useToday();
  const adjustPayout = useAdjustPayout(payout.id);
  const form = useForm({
    schema,
    initialValues: { adjustments: payout.adjustments },
    onSubmit: async (body) => {
      await adjustPayout.mutateAsync(body);
      showToast(t('common.saved'));
      navigation.goBack();
    },
  });
  const { value: adjustments, onChange } = form.bind('adjustments');
  return (
    <FormScreen
      title={t('payouts.adjustments.edit')}
      form={form}
      summary={<PayoutTotal amount={calculatePayoutAmount(payout.work_amount, adjustments)} />}
    >
      <PayeeHeading name={payout.member_name} detail={formatPeriod(payout, today)} />
      <PayoutLines
        work={{ ...payout, amount: payout.work_amount }}
        adjustments={adjustments}
        onChange={onChange}
      />
    </FormScreen>
  );
}
