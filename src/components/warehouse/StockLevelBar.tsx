import { useTranslation } from 'react-i18next';

import { calculateLevelPercent, type StockItem } from '../../utils/stock';
import { ProgressBar } from '../ui/ProgressBar';

export function StockLevelBar({ item }: { item: StockItem }) {
  const { t } = useTranslation();
  return (
    <ProgressBar
      label={t('warehouse.onHand')}
      percent={calculateLevelPercent(item)}
      color={item.is_low ? 'warning' : 'success'}
    />
  );
}
