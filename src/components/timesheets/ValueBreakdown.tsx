import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { formatCurrency } from '../../utils/numbers';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Stack';

type Props = { summary: Schemas['EntrySummary'] };

/** The values add up: paid work is not counted again as approved. A paid value of 0 is omitted. */
export function ValueBreakdown({ summary }: Props) {
  const { t } = useTranslation();
  const unpaidValue = Big(summary.approved.value).minus(summary.paid_value);
  const lines = [
    { name: 'approved', color: 'success', value: unpaidValue },
    { name: 'pending', color: 'warning', value: summary.pending.value },
    { name: 'paid', color: 'brandText', value: summary.paid_value },
  ] as const;
  const visibleLines = lines.filter(({ name, value }) => name !== 'paid' || Big(value).gt(0));
  return (
    <Column gap="none">
      {visibleLines.map(({ name, color, value }) => (
        <AppText key={name} variant="secondary">
          <AppText variant="label" color={Big(value).eq(0) ? 'textSecondary' : color}>
            {formatCurrency(value)}
          </AppText>{' '}
          {t(`timesheets.totals.${name}`)}
        </AppText>
      ))}
    </Column>
  );
}
