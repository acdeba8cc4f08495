import { useNavigation } from '@react-navigation/native';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { useTranslation } from 'react-i18next';

import type { Form } from '../../hooks/useForm';
import type { Period } from '../../utils/dates';
import { DateTimeField } from '../form/DateTimeField';
import { ListCard } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';
import { ListRow } from '../ui/ListRow';
import { Row } from '../ui/Stack';

type Props = {
  form: Pick<Form<Period>, 'bind' | 'values'>;
  pendingCount: number;
  memberId?: string;
};

/** The period of a payout, and the warning of its entries that still await approval. */
export function PayoutPeriodFields({ form, pendingCount, memberId }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { date_from, date_to } = form.values;
  const filters = { status: 'pending', member_id: memberId, date_from, date_to } as const;
  return (
    <>
      <Row align="flex-start">
        <DateTimeField
          mode="date"
          label={t('common.period.from')}
          grow
          {...form.bind('date_from')}
        />
        <DateTimeField mode="date" label={t('common.period.to')} grow {...form.bind('date_to')} />
      </Row>
      {pendingCount > 0 && (
        <ListCard>
          <ListRow
            title={t('payouts.pendingWarning.title', { count: pendingCount })}
            subtitle={t('payouts.pendingWarning.message')}
            leading={<IconBadge icon={ClockAlert} tone="warning" />}
            onPress={() => navigation.navigate('TimeEntries', filters)}
          />
        </ListCard>
      )}
    </>
  );
}
