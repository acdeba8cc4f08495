import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { formatCurrency } from '../../utils/numbers';
import { describeWork } from '../../utils/payouts';
import { AmountRow } from '../finance/AmountRow';
import { Avatar } from '../ui/Avatar';
import { StatusPill } from '../ui/StatusPill';

type Props = { work: Schemas['OwedWork']; onPress?: () => void };

export function OwedWorkRow({ work, onPress }: Props) {
  const { t } = useTranslation();
  return (
    <AmountRow
      title={work.member_name}
      subtitle={work.entry_count > 0 ? describeWork(work) : t('payouts.nothingApproved')}
      leading={<Avatar name={work.member_name} />}
      amount={formatCurrency(work.amount)}
      status={
        work.pending_count > 0 && (
          <StatusPill
            tone="warning"
            label={t('payouts.pendingCount', { count: work.pending_count })}
          />
        )
      }
      onPress={onPress}
    />
  );
}
