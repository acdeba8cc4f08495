import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Schemas } from '../../api/types';
import { useOwedWork } from '../../hooks/payouts/usePayouts';
import { useSaveSettlement } from '../../hooks/payouts/useSettlement';
import { useForm } from '../../hooks/useForm';
import { formatCurrency } from '../../utils/numbers';
import { countPendingEntries } from '../../utils/payouts';
import { optionalChoice } from '../../utils/validation';
import { useFeedback } from '../feedback/FeedbackContext';
import { Notice } from '../feedback/Notice';
import { DateTimeField } from '../form/DateTimeField';
import { FormScreen } from '../form/FormScreen';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

type Props = { settlement: Schemas['Settlement'] };

const schema = z.object({ paid_through: optionalChoice, billed_through: optionalChoice });

export function SettlementForm({ settlement }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const saveSettlement = useSaveSettlement();
  const form = useForm({
    schema,
    initialValues: settlement,
    onSubmit: async (body) => {
      await saveSettlement.mutateAsync(body);
      showToast(t('common.saved'));
      navigation.goBack();
    },
  });
  const paidThrough = form.values.paid_through;
  const isPaidDateEarlier = (paidThrough ?? '') < (settlement.paid_through ?? '');

  return (
    <FormScreen title={t('payouts.settlement.title')} form={form}>
      <AppText color="textSecondary">{t('payouts.settlement.introduction')}</AppText>
      <Card>
        <DateTimeField
          mode="date"
          label={t('payouts.settlement.paidThrough')}
          hint={t('payouts.settlement.paidHint')}
          optional
          {...form.bind('paid_through')}
        />
        {paidThrough && <SettledAmountNotice paidThrough={paidThrough} />}
        {isPaidDateEarlier && <Notice tone="warning" message={t('payouts.settlement.owedAgain')} />}
      </Card>
      <Card>
        <DateTimeField
          mode="date"
          label={t('payouts.settlement.billedThrough')}
          hint={t('payouts.settlement.billedHint')}
          optional
          {...form.bind('billed_through')}
        />
      </Card>
      <Notice message={t('payouts.settlement.notice')} />
    </FormScreen>
  );
}

function SettledAmountNotice({ paidThrough }: { paidThrough: string }) {
  const { t } = useTranslation();
  const { data: summary } = useOwedWork({ date_to: paidThrough });
  if (!summary?.members.length) return null;
  return (
    <Notice
      tone="brand"
      message={t('payouts.settlement.outcome', {
        amount: formatCurrency(summary.amount),
        count: countPendingEntries(summary.members),
      })}
    />
  );
}
