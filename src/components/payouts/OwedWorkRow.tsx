import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { formatCurrency } from '../../utils/numbers';
import { describeWork } from '../../utils/payouts';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';
import { StatusPill } from '../ui/StatusPill';

type Props = { work: Schemas['OwedWork']; onPress?: () => void };

export function OwedWorkRow({ work, onPress }: Props) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={work.member_name}
      subtitle={work.entry_count > 0 ? describeWork(work) : t('payouts.nothingApproved')}
      leading={<Avatar name={work.member_name} />}
      trailing={
        <>
          <AppText variant="strong">{formatCurrency(work.amount)}</AppText>
          {work.pending_count > 0 && (
            <StatusPill
              tone="warning"
              label={t('payouts.pendingCount', { count: work.pending_count })}
            />
          )}
        </>
      }
      onPress={onPress}
    />
  );
}
