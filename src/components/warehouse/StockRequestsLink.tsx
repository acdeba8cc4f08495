import { useNavigation } from '@react-navigation/native';
import PackageOpen from 'lucide-react-native/icons/package-open';
import { useTranslation } from 'react-i18next';

import { useRole } from '../../hooks/session/useMe';
import { useStockSummary } from '../../hooks/warehouse/useStockItems';
import { ListCard } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';
import { ListRow } from '../ui/ListRow';

export function StockRequestsLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isManager } = useRole();
  const count = useStockSummary().data?.pending_request_count ?? 0;
  return (
    <ListCard>
      <ListRow
        title={isManager ? t('warehouse.requests.title') : t('warehouse.requests.own')}
        subtitle={
          count > 0
            ? t('warehouse.requests.pendingCount', { count })
            : t('warehouse.requests.nonePending')
        }
        leading={<IconBadge icon={PackageOpen} tone={count > 0 ? 'warning' : 'brand'} />}
        onPress={() => navigation.navigate('StockRequests')}
      />
    </ListCard>
  );
}
