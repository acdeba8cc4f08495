import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../api/types';
import { useContractProgressReport } from '../../hooks/reports/useReports';
import { SPACING } from '../../theme/tokens';
import { describeContractProgress } from '../../utils/contractProgress';
import type { Period } from '../../utils/dates';
import { hasWork, listActiveFirst } from '../../utils/reports';
import { BudgetProgress } from '../contracts/BudgetProgress';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';
import { ReportList } from './ReportList';
import { WorkRanking, WorkHeadline, WorkLines } from './WorkFigures';

type Props = { period: Period };

export function ContractProgressReport({ period }: Props) {
  const { t } = useTranslation();
  const query = useContractProgressReport(period);
  return (
    <ReportList<Schemas['ContractProgressReport'], Schemas['ContractWork']>
      query={query}
      describe={({ rows, totals }) => ({
        headline: <WorkHeadline work={totals} label={t('reports.contracts.headline')} />,
        chart: (
          <WorkRanking
            title={t('reports.charts.contracts')}
            rows={rows.map((row) => ({ ...row, label: row.contract.customer }))}
          />
        ),
        items: listActiveFirst(rows),
        getItemKey: (row) => row.contract.id,
        renderRow: (row) => <ContractWorkRow {...row} period={period} />,
      })}
    />
  );
}

function ContractWorkRow({ contract, work, period }: Props & Schemas['ContractWork']) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      style={styles.row}
      onPress={() => navigation.navigate('TimeEntries', { ...period, contract_id: contract.id })}
    >
      <BudgetProgress
        title={contract.customer}
        percent={contract.progress_percent}
        caption={describeContractProgress(contract)}
      />
      <Column gap="none">
        <AppText variant={hasWork(work) ? 'label' : 'secondary'}>
          {t(`reports.contracts.${hasWork(work) ? 'inPeriod' : 'noWork'}`)}
        </AppText>
        <WorkLines work={work} />
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { gap: SPACING.sm, paddingVertical: 14 } });
