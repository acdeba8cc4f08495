import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useOpenContracts } from '../../hooks/contracts/useContracts';
import { CardHeader, ListCard } from '../ui/Card';
import { ContractRow } from './ContractRow';

const ROW_COUNT = 3;

/** The open contracts that are closest to their budgets. */
export function ContractProgressCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contracts = [...(useOpenContracts().data ?? [])].sort(
    (first, second) => (second.progress_percent ?? -1) - (first.progress_percent ?? -1),
  );
  if (contracts.length === 0) return null;
  return (
    <ListCard>
      <CardHeader
        title={t('contracts.title')}
        action={{ label: t('common.seeAll'), onPress: () => navigation.navigate('Contracts') }}
      />
      {contracts.slice(0, ROW_COUNT).map((contract) => (
        <ContractRow key={contract.id} contract={contract} />
      ))}
    </ListCard>
  );
}
