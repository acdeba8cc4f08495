import { useTranslation } from 'react-i18next';

import { getStockLevel, type StockItem } from '../../utils/stock';
import { StatusPill } from '../ui/StatusPill';

const TONES = { empty: 'danger', low: 'warning', ok: 'success' } as const;

export function StockLevelPill({ item }: { item: StockItem }) {
  const { t } = useTranslation();
  if (item.archived) return <StatusPill label={t('warehouse.level.archived')} tone="neutral" />;
  const level = getStockLevel(item.on_hand, item.min_level);
  return <StatusPill label={t(`warehouse.level.${level}`)} tone={TONES[level]} />;
}
