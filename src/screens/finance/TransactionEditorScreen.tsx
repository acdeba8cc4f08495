import { useTranslation } from 'react-i18next';

import { TransactionForm } from '../../components/finance/TransactionForm';
import { RecordLoader } from '../../components/layout/RecordLoader';
import { useTransaction } from '../../hooks/finance/useLedger';
import type { ScreenProps } from '../../navigation/types';

type Props = ScreenProps<'TransactionEditor'>;

export function TransactionEditorScreen({ route }: Props) {
  return route.params ? <StoredTransactionEditor id={route.params.id} /> : <TransactionForm />;
}

function StoredTransactionEditor({ id }: { id: string }) {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('finance.edit')} query={useTransaction(id)}>
      {(transaction) => <TransactionForm transaction={transaction} />}
    </RecordLoader>
  );
}
