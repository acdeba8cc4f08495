import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { formatQuantity, type StockItem } from '../../utils/stock';
import { joinDetails } from '../../utils/text';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { StockLevelPill } from './StockLevelPill';

export const StockItemRow = memo(function StockItemRow({ item }: { item: StockItem }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const minimum = t('warehouse.minimum', { quantity: formatQuantity(item.min_level, item.unit) });
  return (
    <ListRow
      title={item.name}
      subtitle={joinDetails(item.sku, minimum)}
      trailing={
        <>
          <AppText variant="heading" tabular>
            {formatQuantity(item.on_hand, item.unit)}
          </AppText>
          {item.is_low && <StockLevelPill item={item} />}
        </>
      }
      onPress={() => navigation.navigate('StockItemDetail', { id: item.id })}
    />
  );
});
