import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';

import {
  calculateOnHand,
  formatQuantity,
  type MovementType,
  type StockItem,
} from '../../utils/stock';
import { Notice } from '../feedback/Notice';
import { AppText } from '../ui/AppText';
import { HeroCard } from '../ui/HeroCard';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';

type Props = { item: StockItem; type: MovementType; quantityText: string };

/** The item's quantity before and after the movement being typed. */
export function StockOutcomeCard({ item, type, quantityText }: Props) {
  const { t } = useTranslation();
  const onHand = calculateOnHand(item.on_hand, type, quantityText);
  const isOverdrawn = onHand.lt(0);
  const becomesLow = !isOverdrawn && onHand.lt(item.on_hand) && onHand.lte(item.min_level);
  return (
    <HeroCard>
      <Row aria-live="polite">
        <Column gap="none" grow>
          <AppText variant="secondary">{t('warehouse.onHand')}</AppText>
          <AppText variant="figure" numberOfLines={1} adjustsFontSizeToFit color="textSecondary">
            {formatQuantity(item.on_hand, item.unit)}
          </AppText>
        </Column>
        <Icon icon={ArrowRight} size={20} />
        <Column gap="none" grow align="flex-end">
          <AppText variant="secondary">{t('warehouse.movement.result')}</AppText>
          <AppText
            variant="figure"
            numberOfLines={1}
            adjustsFontSizeToFit
            align="right"
            color={isOverdrawn ? 'danger' : 'textPrimary'}
          >
            {formatQuantity(onHand, item.unit)}
          </AppText>
        </Column>
      </Row>
      {isOverdrawn && <Notice tone="danger" message={t('warehouse.movement.overdrawn')} />}
      {becomesLow && (
        <Notice
          tone="warning"
          message={t('warehouse.movement.becomesLow', {
            quantity: formatQuantity(item.min_level, item.unit),
          })}
        />
      )}
    </HeroCard>
  );
}
