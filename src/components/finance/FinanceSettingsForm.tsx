import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Schemas } from '../../api/types';
import { useSaveFinanceSettings } from '../../hooks/finance/useLedger';
import { useForm } from '../../hooks/useForm';
import { formatDecimal } from '../../utils/numbers';
import { optionalName, requiredAmount } from '../../utils/validation';
import { useFeedback } from '../feedback/FeedbackContext';
import { FormScreen } from '../form/FormScreen';
import { SwitchRow } from '../form/SwitchRow';
import { CurrencyField, TextField } from '../form/TextField';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

type Props = { settings: Schemas['FinanceSettings'] };

// The sign is a switch, because the decimal keypad of iOS has no minus key.
const schema = z.object({
  opening_balance: requiredAmount,
  isNegative: z.boolean(),
  pix_key: optionalName,
  pix_city: optionalName,
});

export function FinanceSettingsForm({ settings }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const saveSettings = useSaveFinanceSettings();
  const openingBalance = Big(settings.opening_balance);
  const form = useForm({
    schema,
    initialValues: {
      ...settings,
      opening_balance: formatDecimal(openingBalance.abs(), 2),
      isNegative: openingBalance.lt(0),
    },
    onSubmit: async ({ opening_balance, isNegative, ...pixDetails }) => {
      const signedBalance = isNegative ? Big(opening_balance).neg().toFixed(2) : opening_balance;
      await saveSettings.mutateAsync({ ...pixDetails, opening_balance: signedBalance });
      showToast(t('common.saved'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen title={t('finance.settings.title')} form={form}>
      <Card>
        <AppText variant="heading" role="heading">
          {t('finance.settings.cash')}
        </AppText>
        <CurrencyField
          label={t('finance.settings.openingBalance')}
          hint={t('finance.settings.openingBalanceHint')}
          {...form.bind('opening_balance')}
        />
        <SwitchRow label={t('finance.settings.isNegative')} {...form.bind('isNegative')} />
      </Card>
      <Card>
        <AppText variant="heading" role="heading">
          {t('finance.settings.pix')}
        </AppText>
        <AppText variant="secondary">{t('finance.settings.pixHint')}</AppText>
        <TextField
          label={t('finance.settings.pixKey')}
          hint={t('finance.settings.pixKeyHint')}
          autoCapitalize="none"
          autoCorrect={false}
          {...form.bind('pix_key')}
        />
        <TextField
          label={t('finance.settings.pixCity')}
          autoCapitalize="words"
          {...form.bind('pix_city')}
        />
      </Card>
    </FormScreen>
  );
}
