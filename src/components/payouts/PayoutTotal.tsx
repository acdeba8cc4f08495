import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { formatCurrency } from '../../utils/numbers';
import { AppText } from '../ui/AppText';

type Props = { amount: string };

const MAX_FIGURE_LENGTH = 11;

/** The `summary` of a payout form. It shares the footer with the button, so a long one is smaller. */
export function PayoutTotal({ amount }: Props) {
  const { t } = useTranslation();
  const text = formatCurrency(amount);
  return (
    <>
      <AppText variant="secondary">{t('payouts.total')}</AppText>
      <AppText
        variant={text.length > MAX_FIGURE_LENGTH ? 'strong' : 'figure'}
        color={Big(amount).lt(0) ? 'danger' : 'textPrimary'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {text}
      </AppText>
    </>
  );
}
