import { useTranslation } from 'react-i18next';

import { ContractMenu } from '../../components/contracts/ContractMenu';
import { ContractOverview } from '../../components/contracts/ContractOverview';
import { RecordLoader } from '../../components/layout/RecordLoader';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useContract } from '../../hooks/contracts/useContracts';
import { useRole } from '../../hooks/session/useMe';
import type { ScreenProps } from '../../navigation/types';

type Props = ScreenProps<'ContractDetail'>;

export function ContractDetailScreen({ route }: Props) {
  const { t } = useTranslation();
  const { isAdmin } = useRole();
  const query = useContract(route.params.id);
  return (
    <RecordLoader title={t('common.contract')} query={query}>
      {(contract) => (
        <Screen
          title={t('common.contract')}
          actions={isAdmin && <ContractMenu contract={contract} />}
        >
          <ScrollBody>
            <ContractOverview contract={contract} />
          </ScrollBody>
        </Screen>
      )}
    </RecordLoader>
  );
}
