import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Schemas } from '../../api/types';
import { useCreatePayout, useOwedWork } from '../../hooks/payouts/usePayouts';
import { useToday } from '../../hooks/session/useMe';
import { useForm } from '../../hooks/useForm';
import { formatCurrency } from '../../utils/numbers';
import { calculatePayoutAmount, suggestPayoutPeriod, type Adjustment } from '../../utils/payouts';
import { useFeedback } from '../feedback/FeedbackContext';
import { QueryView } from '../feedback/QueryView';
import { FormScreen } from '../form/FormScreen';
import { PayeeHeading } from './PayeeHeading';
import { PayoutLines } from './PayoutLines';
import { PayoutPeriodFields } from './PayoutPeriodFields';
import { PayoutTotal } from './PayoutTotal';

type Props = { owedWork: Schemas['OwedWork'] };

const NO_WORK = { amount: '0.00', entry_count: 0, minutes: 0, pending_count: 0 };

const schema = z.object({
  date_from: z.string(),
  date_to: z.string(),
  adjustments: z.custom<Adjustment[]>(),
});

export function MemberPayoutForm({ owedWork }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const createPayout = useCreatePayout();
  const { member_id } = owedWork;
  const form = useForm({
    schema,
    initialValues: { ...suggestPayoutPeriod([owedWork], useToday()), adjustments: [] },
    onSubmit: async (values) => {
      const { id } = await createPayout.mutateAsync({
        ...values,
        member_id,
        expected_value: periodQuery.data?.amount,
      });
      showToast(t('payouts.created'));
      navigation.dispatch(StackActions.replace('PayoutDetail', { id }));
    },
  });
  const { adjustments, ...period } = form.values;
  const periodQuery = useOwedWork({ member_id, ...period });
  const work = periodQuery.data?.members[0] ?? NO_WORK;

  return (
    <FormScreen
      title={t('payouts.create')}
      form={form}
      submitLabel={t('payouts.submit')}
      summary={
        periodQuery.data && <PayoutTotal amount={calculatePayoutAmount(work.amount, adjustments)} />
      }
    >
      <PayeeHeading
        name={owedWork.member_name}
        detail={t('payouts.owedInTotal', { amount: formatCurrency(owedWork.amount) })}
      />
      <PayoutPeriodFields form={form} pendingCount={work.pending_count} memberId={member_id} />
      <QueryView query={periodQuery}>
        {() => (
          <PayoutLines
            work={work}
            adjustments={adjustments}
            onChange={form.bind('adjustments').onChange}
          />
        )}
      </QueryView>
    </FormScreen>
  );
}
