import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import PackageOpen from 'lucide-react-native/icons/package-open';
import { useTranslation } from 'react-i18next';

import { RecordLoader } from '../../components/layout/RecordLoader';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Stack';
import { StockItemMenu } from '../../components/warehouse/StockItemMenu';
import { StockItemOverview } from '../../components/warehouse/StockItemOverview';
import { StockMovementHistory } from '../../components/warehouse/StockMovementHistory';
import { StockRequestsLink } from '../../components/warehouse/StockRequestsLink';
import { useRole } from '../../hooks/session/useMe';
import { useStockItem } from '../../hooks/warehouse/useStockItems';
import type { ScreenProps } from '../../navigation/types';

type Props = ScreenProps<'StockItemDetail'>;

export function StockItemDetailScreen({ navigation, route }: Props) {
  const { t } = useTranslation();
  const { isManager } = useRole();
  const { id, period } = route.params;
  const footer = isManager ? (
    <Row gap="sm" align="stretch">
      <Button
        label={t('warehouse.movement.types.in')}
        icon={ArrowDownLeft}
        variant="secondary"
        grow
        onPress={() => navigation.navigate('StockMovementEditor', { item_id: id, type: 'in' })}
      />
      <Button
        label={t('warehouse.movement.types.out')}
        icon={ArrowUpRight}
        grow
        onPress={() => navigation.navigate('StockMovementEditor', { item_id: id, type: 'out' })}
      />
    </Row>
  ) : (
    <Button
      label={t('warehouse.requests.create')}
      icon={PackageOpen}
      onPress={() => navigation.navigate('StockRequestEditor', { item_id: id })}
    />
  );
  return (
    <RecordLoader title={t('warehouse.item')} query={useStockItem(id)}>
      {(item) => (
        <Screen
          title={t('warehouse.item')}
          actions={isManager && <StockItemMenu item={item} />}
          footer={!item.archived && footer}
        >
          {isManager ? (
            <StockMovementHistory item={item} initialPeriod={period} />
          ) : (
            <ScrollBody>
              <StockItemOverview item={item} />
              <StockRequestsLink />
            </ScrollBody>
          )}
        </Screen>
      )}
    </RecordLoader>
  );
}
