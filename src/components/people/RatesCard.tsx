import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { formatCurrency } from '../../utils/numbers';
import { CardHeader, ListCard } from '../ui/Card';
import { DetailRow } from '../ui/DetailRow';

type Props = { member: Schemas['Member'] };

export function RatesCard({ member }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatRate = (rate: string | null) =>
    rate && rate !== '0.00' ? formatCurrency(rate) : t('people.rates.none');
  return (
    <ListCard>
      <CardHeader
        title={t('people.rates.title')}
        action={{
          label: t('people.rates.change'),
          onPress: () => navigation.navigate('RateEditor', { id: member.id }),
        }}
      />
      <DetailRow label={t('people.rates.hourly')} value={formatRate(member.hourly_rate)} />
      <DetailRow label={t('people.rates.daily')} value={formatRate(member.daily_rate)} />
    </ListCard>
  );
}
