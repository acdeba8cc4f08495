import Big from 'big.js';
import { t } from 'i18next';

import { formatDecimal } from './numbers';

/** `950`, `12,5 mil` or `1,2 mi` */
export function formatAxisValue(value: number): string {
  const amount = Big(value);
  if (amount.abs().gte(1e6)) {
    return t('finance.axis.millions', { value: formatDecimal(amount.div(1e6)) });
  }
  if (amount.abs().gte(1e3)) {
    return t('finance.axis.thousands', { value: formatDecimal(amount.div(1e3)) });
  }
  return formatDecimal(amount);
}
