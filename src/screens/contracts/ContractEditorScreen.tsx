import { useTranslation } from 'react-i18next';

import { ContractForm } from '../../components/contracts/ContractForm';
import { RecordLoader } from '../../components/layout/RecordLoader';
import { useContract } from '../../hooks/contracts/useContracts';
import type { ScreenProps } from '../../navigation/types';

type Props = ScreenProps<'ContractEditor'>;

export function ContractEditorScreen({ route }: Props) {
  return route.params ? <StoredContractEditor id={route.params.id} /> : <ContractForm />;
}

function StoredContractEditor({ id }: { id: string }) {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('contracts.edit')} query={useContract(id)}>
      {(contract) => <ContractForm contract={contract} />}
    </RecordLoader>
  );
}
