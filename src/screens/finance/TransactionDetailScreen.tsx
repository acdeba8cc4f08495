import { useTranslation } from 'react-i18next';

import { PayTransactionButton } from '../../components/finance/PayTransactionButton';
import { TransactionMenu } from '../../components/finance/TransactionMenu';
import { TransactionOverview } from '../../components/finance/TransactionOverview';
import { RecordLoader } from '../../components/layout/RecordLoader';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useTransaction } from '../../hooks/finance/useLedger';
import type { ScreenProps } from '../../navigation/types';

type Props = ScreenProps<'TransactionDetail'>;

export function TransactionDetailScreen({ route }: Props) {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('finance.transaction')} query={useTransaction(route.params.id)}>
      {(transaction) => {
        const isManual = !transaction.invoice_id && !transaction.payout_id;
        return (
          <Screen
            title={t('finance.transaction')}
            actions={isManual && <TransactionMenu transaction={transaction} />}
            footer={
              isManual && !transaction.paid && <PayTransactionButton transaction={transaction} />
            }
          >
            <ScrollBody>
              <TransactionOverview transaction={transaction} />
            </ScrollBody>
          </Screen>
        );
      }}
    </RecordLoader>
  );
}
