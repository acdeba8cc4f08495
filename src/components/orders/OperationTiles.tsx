import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Package from 'lucide-react-native/icons/package';
import { useTranslation } from 'react-i18next';

import { useOrderSummary } from '../../hooks/orders/useOrders';
import { useStockSummary } from '../../hooks/warehouse/useStockItems';
import { Row } from '../ui/Stack';
import { StatTile } from '../ui/StatTile';

export function OperationTiles() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openCount = useOrderSummary().data?.open_count;
  const lowCount = useStockSummary().data?.low_count;
  return (
    <Row align="stretch">
      <StatTile
        value={String(openCount ?? '–')}
        label={t('orders.home.open')}
        icon={ClipboardList}
        onPress={() => navigation.navigate('Orders')}
      />
      <StatTile
        value={String(lowCount ?? '–')}
        label={t('warehouse.level.low')}
        icon={Package}
        iconColor={lowCount ? 'danger' : 'brandText'}
        onPress={() => navigation.navigate('StockItems', { low: Boolean(lowCount) })}
      />
    </Row>
  );
}
