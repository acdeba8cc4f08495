import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { formatQuantity, type StockItem } from '../../utils/stock';
import { joinDetails } from '../../utils/text';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';
import { StockLevelBar } from './StockLevelBar';
import { StockLevelPill } from './StockLevelPill';

export const StockItemRow = memo(function StockItemRow({ item }: { item: StockItem }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const minimum = t('warehouse.minimum', { quantity: formatQuantity(item.min_level, item.unit) });
  return (
    <Touchable
      onPress={() => navigation.navigate('StockItemDetail', { id: item.id })}
      style={styles.row}
    >
      <Row align="flex-start">
        <AppText variant="strong" numberOfLines={2} style={styles.fill}>
          {item.name}
        </AppText>
        <AppText variant="strong" tabular>
          {formatQuantity(item.on_hand, item.unit)}
        </AppText>
      </Row>
      {!item.archived && <StockLevelBar item={item} />}
      <Row>
        <AppText variant="secondary" numberOfLines={2} style={styles.fill}>
          {joinDetails(item.sku, minimum)}
        </AppText>
        {item.is_low && <StockLevelPill item={item} />}
      </Row>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingVertical: SPACING.md },
  fill: { flex: 1 },
});
