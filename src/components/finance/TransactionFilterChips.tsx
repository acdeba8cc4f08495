import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCategoryNames } from '../../hooks/finance/useLedger';
import type { TransactionFilters } from '../../navigation/types';
import { TRANSACTION_TYPES } from '../../utils/transactions';
import { ContractPicker } from '../pickers/ContractPicker';
import { Picker } from '../pickers/Picker';
import { Chip, ChipRow } from '../ui/Chip';

type Props = {
  filters: TransactionFilters;
  onChange: (filters: TransactionFilters) => void;
  /** A first chip. */
  children?: ReactNode;
};

export function TransactionFilterChips({ filters, onChange, children }: Props) {
  const { t } = useTranslation();
  const categoryNames = useCategoryNames(filters.type);
  const isFilteredByPayment = filters.paid !== undefined;
  return (
    <ChipRow>
      {children}
      {TRANSACTION_TYPES.map((type) => (
        <Chip
          key={type}
          label={t(`finance.totals.paid.${type}`)}
          selected={filters.type === type}
          onPress={() => onChange({ ...filters, type: filters.type === type ? undefined : type })}
        />
      ))}
      <Chip
        label={filters.paid ? t('finance.filters.paid') : t('finance.filters.unpaid')}
        selected={isFilteredByPayment}
        onPress={() => onChange({ ...filters, paid: isFilteredByPayment ? undefined : false })}
      />
      <Picker
        variant="chip"
        label={t('finance.fields.category')}
        options={categoryNames.map((name) => ({ id: name, title: name }))}
        value={filters.category}
        valueLabel={filters.category}
        onChange={(category) => onChange({ ...filters, category: category ?? undefined })}
      />
      <ContractPicker
        variant="chip"
        value={filters.contract_id}
        onChange={(contractId) => onChange({ ...filters, contract_id: contractId ?? undefined })}
      />
    </ChipRow>
  );
}
