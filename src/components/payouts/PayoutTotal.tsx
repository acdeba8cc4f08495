import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { formatCurrency } from '../../utils/numbers';
import { AppText } from '../ui/AppText';

type Props = { amount: string };

/** The `summary` of a payout form. */
export function PayoutTotal({ amount }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <AppText variant="secondary">{t('payouts.total')}</AppText>
      <AppText
        variant="figure"
        color={Big(amount).lt(0) ? 'danger' : 'textPrimary'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {formatCurrency(amount)}
      </AppText>
    </>
  );
}
