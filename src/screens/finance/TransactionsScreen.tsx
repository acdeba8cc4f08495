import { useTranslation } from 'react-i18next';

import { TransactionFilterChips } from '../../components/finance/TransactionFilterChips';
import { TransactionList } from '../../components/finance/TransactionList';
import { TransactionTotalsCard } from '../../components/finance/TransactionTotalsCard';
import { Screen } from '../../components/layout/Screen';
import { PeriodPicker } from '../../components/pickers/PeriodPicker';
import type { ScreenProps } from '../../navigation/types';
import { hasFilters } from '../../utils/transactions';

type Props = ScreenProps<'Transactions'>;

export function TransactionsScreen({ route, navigation }: Props) {
  const { t } = useTranslation();
  const filters = route.params ?? {};
  const { date_from, date_to, category, contract_id } = filters;
  // The category's and the contract's chips are scrolled out of view, so the title names them.
  const title =
    category ?? t(contract_id ? 'finance.contract.transactions' : 'finance.transactions');
  const toolbar = (
    <TransactionFilterChips filters={filters} onChange={navigation.replaceParams}>
      <PeriodPicker
        value={date_from && date_to ? { date_from, date_to } : null}
        onChange={navigation.setParams}
        onClear={() => navigation.setParams({ date_from: undefined, date_to: undefined })}
      />
    </TransactionFilterChips>
  );
  return (
    <Screen title={title} toolbar={toolbar}>
      <TransactionList
        filters={filters}
        header={<TransactionTotalsCard filters={filters} />}
        onClearFilters={hasFilters(filters) ? () => navigation.replaceParams({}) : undefined}
      />
    </Screen>
  );
}
