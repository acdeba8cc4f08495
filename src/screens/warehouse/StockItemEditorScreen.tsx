import { useTranslation } from 'react-i18next';

import { RecordLoader } from '../../components/layout/RecordLoader';
import { StockItemForm } from '../../components/warehouse/StockItemForm';
import { useStockItem } from '../../hooks/warehouse/useStockItems';
import type { ScreenProps } from '../../navigation/types';

type Props = ScreenProps<'StockItemEditor'>;

export function StockItemEditorScreen({ route }: Props) {
  return route.params ? <StoredItemEditor id={route.params.id} /> : <StockItemForm />;
}

function StoredItemEditor({ id }: { id: string }) {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('warehouse.edit')} query={useStockItem(id)}>
      {(item) => <StockItemForm item={item} />}
    </RecordLoader>
  );
}
