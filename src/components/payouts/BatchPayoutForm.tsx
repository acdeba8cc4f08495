import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Schemas } from '../../api/types';
import { useCreatePayoutBatch, useOwedWork } from '../../hooks/payouts/usePayouts';
import { useToday } from '../../hooks/session/useMe';
import { useForm } from '../../hooks/useForm';
import { countPendingEntries, filterPayableWork, suggestPayoutPeriod } from '../../utils/payouts';
import { useFeedback } from '../feedback/FeedbackContext';
import { Notice } from '../feedback/Notice';
import { QueryView } from '../feedback/QueryView';
import { FormScreen } from '../form/FormScreen';
import { AppText } from '../ui/AppText';
import { ListCard } from '../ui/Card';
import { OwedWorkRow } from './OwedWorkRow';
import { PayoutPeriodFields } from './PayoutPeriodFields';
import { PayoutTotal } from './PayoutTotal';

type Props = { owedWork: Schemas['OwedWork'][] };

const schema = z.object({ date_from: z.string(), date_to: z.string() });

export function BatchPayoutForm({ owedWork }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const createBatch = useCreatePayoutBatch();
  const form = useForm({
    schema,
    initialValues: suggestPayoutPeriod(owedWork, useToday()),
    onSubmit: async (period) => {
      const batch = await createBatch.mutateAsync({
        ...period,
        expected_value: periodQuery.data?.amount,
      });
      showToast(t('payouts.batch.created', { count: batch.payout_count }));
      navigation.goBack();
    },
  });
  const periodQuery = useOwedWork(form.values);
  const periodWork = periodQuery.data?.members ?? [];
  const payableWork = filterPayableWork(periodWork);

  return (
    <FormScreen
      title={t('payouts.batch.title')}
      form={form}
      submitLabel={t('payouts.submit')}
      summary={periodQuery.data && <PayoutTotal amount={periodQuery.data.amount} />}
    >
      <PayoutPeriodFields form={form} pendingCount={countPendingEntries(periodWork)} />
      <QueryView query={periodQuery}>
        {() =>
          payableWork.length === 0 ? (
            <Notice message={t('payouts.batch.nobody')} />
          ) : (
            <>
              <ListCard>
                {payableWork.map((work) => (
                  <OwedWorkRow key={work.member_id} work={work} />
                ))}
              </ListCard>
              <AppText variant="secondary">{t('payouts.batch.hint')}</AppText>
            </>
          )
        }
      </QueryView>
    </FormScreen>
  );
}
