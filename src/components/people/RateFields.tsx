import { useTranslation } from 'react-i18next';

import type { FieldBinding } from '../../hooks/useForm';
import { optionalAmount } from '../../utils/validation';
import { CurrencyField } from '../form/TextField';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Stack';

type Props = { hourlyRate: FieldBinding<string>; dailyRate: FieldBinding<string> };

/** A blank rate is zero. */
export const rateAmount = optionalAmount.transform((amount) => amount ?? '0.00');

export function RateFields({ hourlyRate, dailyRate }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <Row align="flex-start">
        <CurrencyField label={t('people.rates.hourly')} grow {...hourlyRate} />
        <CurrencyField label={t('people.rates.daily')} grow {...dailyRate} />
      </Row>
      <AppText variant="secondary">{t('people.rates.hint')}</AppText>
    </>
  );
}
