import { useTranslation } from 'react-i18next';

import { RecordLoader } from '../../components/layout/RecordLoader';
import { SettlementForm } from '../../components/payouts/SettlementForm';
import { useSettlement } from '../../hooks/payouts/useSettlement';

export function SettlementScreen() {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('payouts.settlement.title')} query={useSettlement()}>
      {(settlement) => <SettlementForm settlement={settlement} />}
    </RecordLoader>
  );
}
