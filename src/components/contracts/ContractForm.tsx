import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import type { Schemas } from '../../api/types';
import { useSaveContract } from '../../hooks/contracts/useContracts';
import { useToday } from '../../hooks/session/useMe';
import { CANCELLED, useForm } from '../../hooks/useForm';
import { useRuntime } from '../../runtime';
import { formatDecimalInput } from '../../utils/numbers';
import { optionalAmount, optionalChoice, optionalName, requiredName } from '../../utils/validation';
import { useFeedback } from '../feedback/FeedbackContext';
import { DateTimeField } from '../form/DateTimeField';
import { FormScreen } from '../form/FormScreen';
import { CurrencyField, DecimalField, TextField } from '../form/TextField';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Row } from '../ui/Stack';

type Props = { contract?: Schemas['Contract'] };

const schema = z.object({
  customer: requiredName,
  code: optionalName,
  start_date: z.string(),
  end_date: optionalChoice,
  budget_amount: optionalAmount,
  budget_hours: optionalAmount,
  piece_rate: optionalAmount,
  markup_percent: optionalAmount,
});

export function ContractForm({ contract }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api } = useRuntime();
  const { confirm, showToast } = useFeedback();
  const today = useToday();
  const saveContract = useSaveContract(contract?.id);

  async function confirmRepricing(pieceRate: string | null): Promise<boolean> {
    if (!contract || !pieceRate || pieceRate === contract.piece_rate) return true;
    const { entry_count: count } = await api.get('/contracts/{id}/repricing-preview', {
      id: contract.id,
    });
    if (count === 0) return true;
    return confirm({
      title: t('contracts.repricing.title'),
      message: t('contracts.repricing.message', { count }),
      confirmLabel: t('contracts.repricing.action'),
    });
  }

  const form = useForm({
    schema,
    initialValues: {
      customer: contract?.customer ?? '',
      code: contract?.code ?? '',
      start_date: contract?.start_date ?? today,
      end_date: contract?.end_date ?? null,
      budget_amount: formatDecimalInput(contract?.budget_amount, 2),
      budget_hours: formatDecimalInput(contract?.budget_hours),
      piece_rate: formatDecimalInput(contract?.piece_rate, 2),
      markup_percent: formatDecimalInput(contract?.markup_percent),
    },
    onSubmit: async (body) => {
      if (!(await confirmRepricing(body.piece_rate))) return CANCELLED;
      await saveContract.mutateAsync(body);
      showToast(t('contracts.saved'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen title={contract ? t('contracts.edit') : t('contracts.create')} form={form}>
      <TextField
        label={t('contracts.fields.customer')}
        autoCapitalize="words"
        {...form.bind('customer')}
      />
      <TextField
        label={t('contracts.fields.code')}
        optional
        autoCapitalize="characters"
        {...form.bind('code')}
      />
      <Row align="flex-start" wrap>
        <View style={styles.dateField}>
          <DateTimeField
            mode="date"
            label={t('contracts.fields.startDate')}
            {...form.bind('start_date')}
          />
        </View>
        <View style={styles.dateField}>
          <DateTimeField
            mode="date"
            label={t('contracts.fields.endDate')}
            optional
            {...form.bind('end_date')}
          />
        </View>
      </Row>
      <Card>
        <AppText variant="heading" role="heading">
          {t('contracts.sections.budget')}
        </AppText>
        <Row align="flex-start">
          <CurrencyField
            label={t('contracts.fields.budgetAmount')}
            grow
            {...form.bind('budget_amount')}
          />
          <DecimalField
            label={t('contracts.fields.budgetHours')}
            suffix="h"
            grow
            {...form.bind('budget_hours')}
          />
        </Row>
      </Card>
      <Card>
        <AppText variant="heading" role="heading">
          {t('contracts.sections.pricing')}
        </AppText>
        <CurrencyField
          label={t('contracts.fields.pieceRate')}
          hint={t('contracts.fields.pieceRateHint')}
          {...form.bind('piece_rate')}
        />
        <DecimalField
          label={t('contracts.fields.markup')}
          hint={t('contracts.fields.markupHint')}
          suffix="%"
          {...form.bind('markup_percent')}
        />
      </Card>
    </FormScreen>
  );
}

const styles = StyleSheet.create({ dateField: { flexGrow: 1, flexBasis: 160 } });
