import { useTranslation } from 'react-i18next';

import { formatQuantity, type StockItem } from '../../utils/stock';
import { capitalize } from '../../utils/text';
import { AppText } from '../ui/AppText';
import { HeroCard } from '../ui/HeroCard';
import { Column, Row } from '../ui/Stack';
import { StockLevelBar } from './StockLevelBar';
import { StockLevelPill } from './StockLevelPill';

export function StockItemOverview({ item }: { item: StockItem }) {
  const { t } = useTranslation();
  const minimum = t('warehouse.minimum', { quantity: formatQuantity(item.min_level, item.unit) });
  return (
    <>
      <Column gap="xs">
        <AppText variant="title" role="heading">
          {item.name}
        </AppText>
        <AppText color="textSecondary">{item.sku}</AppText>
      </Column>
      <HeroCard>
        <Column gap="none">
          <Row justify="space-between">
            <AppText variant="secondary">{t('warehouse.onHand')}</AppText>
            <StockLevelPill item={item} />
          </Row>
          <AppText variant="headline" numberOfLines={1} adjustsFontSizeToFit>
            {formatQuantity(item.on_hand, item.unit)}
          </AppText>
        </Column>
        <StockLevelBar item={item} />
        <AppText variant="secondary">{capitalize(minimum)}</AppText>
      </HeroCard>
    </>
  );
}
