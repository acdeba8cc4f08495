import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { ContractFinanceCard } from '../../components/contracts/ContractFinanceCard';
import { ContractMenu } from '../../components/contracts/ContractMenu';
import { ContractOverview } from '../../components/contracts/ContractOverview';
import { ContractPendingCard } from '../../components/contracts/ContractPendingCard';
import { ContractTerms } from '../../components/contracts/ContractTerms';
import { PagedList } from '../../components/layout/PagedList';
import { RecordLoader } from '../../components/layout/RecordLoader';
import { Screen } from '../../components/layout/Screen';
import { TimeEntryRow } from '../../components/timesheets/TimeEntryRow';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { useContract } from '../../hooks/contracts/useContracts';
import { useRole } from '../../hooks/session/useMe';
import { useTimeEntries } from '../../hooks/timesheets/useTimeEntries';
import type { ScreenProps } from '../../navigation/types';

type Props = ScreenProps<'ContractDetail'>;

export function ContractDetailScreen({ route }: Props) {
  const { id } = route.params;
  const { t } = useTranslation();
  const { isAdmin } = useRole();
  const query = useContract(id);
  const entries = useTimeEntries({ contract_id: id });
  return (
    <RecordLoader title={t('common.contract')} query={query}>
      {(contract) => (
        <Screen
          title={t('common.contract')}
          actions={isAdmin && <ContractMenu contract={contract} />}
        >
          <PagedList
            query={entries}
            header={
              <>
                <ContractOverview contract={contract} />
                <ContractPendingCard contractId={id} />
                {isAdmin && <ContractFinanceCard contractId={id} />}
                <ContractTerms contract={contract} />
                <SectionHeading title={t('contracts.history.title')} />
              </>
            }
            renderRow={(entry) => <TimeEntryRow entry={entry} showsDate showsContract={false} />}
            empty={{
              icon: Clock,
              title: t('contracts.history.emptyTitle'),
              message: t('contracts.history.emptyMessage'),
            }}
          />
        </Screen>
      )}
    </RecordLoader>
  );
}
