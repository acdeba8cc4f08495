import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Pencil from 'lucide-react-native/icons/pencil';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';

import { useRole } from '../../hooks/session/useMe';
import { useArchiveStockItem } from '../../hooks/warehouse/useStockItems';
import type { StockItem } from '../../utils/stock';
import { useFeedback } from '../feedback/FeedbackContext';
import { MenuButton } from '../layout/MenuButton';

export function StockItemMenu({ item }: { item: StockItem }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin } = useRole();
  const { confirm, runAction } = useFeedback();
  const changeArchived = useArchiveStockItem(item.id);

  async function archiveItem(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('warehouse.archive.title'),
      message: t('warehouse.archive.message'),
      confirmLabel: t('warehouse.archive.action'),
    });
    if (isConfirmed)
      await runAction(() => changeArchived.mutateAsync('archive'), t('warehouse.archive.done'));
  }

  async function restoreItem(): Promise<void> {
    await runAction(() => changeArchived.mutateAsync('restore'), t('warehouse.restore.done'));
  }

  const archiveAction = item.archived
    ? { label: t('warehouse.restore.action'), icon: ArchiveRestore, onPress: restoreItem }
    : { label: t('warehouse.archive.action'), icon: Archive, onPress: archiveItem };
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
