import FileText from 'lucide-react-native/icons/file-text';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useContractOptions } from '../../hooks/contracts/useContracts';
import { joinDetails } from '../../utils/text';
import { Picker, type RecordPickerProps } from './Picker';

/** Lists the open contracts first. Providers receive only those. */
export const ContractPicker = memo(function ContractPicker({
  label,
  ...pickerProps
}: RecordPickerProps) {
  const { t } = useTranslation();
  const query = useContractOptions();
  const contracts = query.data ?? [];
  const options = [
    ...contracts.filter(({ status }) => status === 'open'),
    ...contracts.filter(({ status }) => status === 'closed'),
  ].map((contract) => ({
    id: contract.id,
    title: contract.customer,
    subtitle: joinDetails(
      contract.code,
      contract.status === 'closed' && t('contracts.status.closed'),
    ),
  }));
  return (
    <Picker
      label={label ?? t('common.contract')}
      icon={FileText}
      options={options}
      query={query}
      {...pickerProps}
    />
  );
});
