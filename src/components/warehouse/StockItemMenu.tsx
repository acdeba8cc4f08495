import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';

import { useRole } from '../../hooks/session/useMe';
import { useArchiveAction } from '../../hooks/useArchiveAction';
import { useArchiveStockItem } from '../../hooks/warehouse/useStockItems';
import type { StockItem } from '../../utils/stock';
import { MenuButton } from '../layout/MenuButton';

export function StockItemMenu({ item }: { item: StockItem }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin } = useRole();
  const archiveAction = useArchiveAction({
    namespace: 'warehouse',
    isArchived: item.archived,
    mutate: useArchiveStockItem(item.id).mutateAsync,
  });
  return (
    <MenuButton
      title={item.name}
      actions={[
        !item.archived && {
          label: t('warehouse.movement.adjustAction'),
          icon: Scale,
          onPress: () =>
            navigation.navigate('StockMovementEditor', { item_id: item.id, type: 'adjust' }),
        },
        isAdmin && {
          label: t('warehouse.edit'),
          icon: Pencil,
          onPress: () => navigation.navigate('StockItemEditor', { id: item.id }),
        },
        isAdmin && archiveAction,
      ]}
    />
  );
}
