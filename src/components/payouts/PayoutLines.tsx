import Big from 'big.js';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatCurrency } from '../../utils/numbers';
import { ADJUSTMENT_MAX_COUNT, describeWork, type Adjustment } from '../../utils/payouts';
import { AmountRow } from '../finance/AmountRow';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { AdjustmentSheet } from './AdjustmentSheet';

type Props = {
  work: { amount: string; entry_count: number; minutes: number };
  adjustments: Adjustment[];
  /** Makes the adjustments editable. */
  onChange?: (adjustments: Adjustment[]) => void;
};

/** The lines that add up to a payout's amount. */
export function PayoutLines({ work, adjustments, onChange }: Props) {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      <ListCard>
        <AmountRow
          title={t('payouts.approvedWork')}
          subtitle={describeWork(work)}
          amount={formatCurrency(work.amount)}
        />
        {adjustments.map((adjustment, index) => (
          <AdjustmentRow
            key={index}
            adjustment={adjustment}
            onRemove={
              onChange &&
              (() => onChange(adjustments.filter((_, otherIndex) => otherIndex !== index)))
            }
          />
        ))}
      </ListCard>
      {onChange && adjustments.length < ADJUSTMENT_MAX_COUNT && (
        <Button
          label={t('payouts.adjustments.open')}
          icon={Plus}
          variant="secondary"
          compact
          onPress={() => setIsAdding(true)}
        />
      )}
      {onChange && isAdding && (
        <AdjustmentSheet
          onAdd={(adjustment) => onChange([...adjustments, adjustment])}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}

type AdjustmentRowProps = { adjustment: Adjustment; onRemove?: () => void };

function AdjustmentRow({ adjustment: { description, amount }, onRemove }: AdjustmentRowProps) {
  const { t } = useTranslation();
  return (
    <Row gap="none">
      <Column grow>
        <AmountRow
          title={description}
          amount={formatCurrency(amount)}
          amountColor={Big(amount).lt(0) ? 'danger' : 'success'}
        />
      </Column>
      {onRemove && (
        <IconButton
          icon={X}
          color="textSecondary"
          label={t('payouts.adjustments.remove', { description })}
          onPress={onRemove}
        />
      )}
    </Row>
  );
}
