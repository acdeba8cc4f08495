import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useCashFlowReport } from '../../hooks/reports/useReports';
import { useToday } from '../../hooks/session/useMe';
import type { Period } from '../../utils/dates';
import { formatCurrency } from '../../utils/numbers';
import { createBucketFormatter } from '../../utils/reports';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { ColumnChart } from './ColumnChart';
import { ReportHeadline } from './ReportHeadline';
import { ReportList } from './ReportList';

type Props = { period: Period };
type ReportProps = { report: Schemas['CashFlowReport'] };

export function CashFlowReport({ period }: Props) {
  const { t } = useTranslation();
  const query = useCashFlowReport(period);
  return (
    <ReportList<Schemas['CashFlowReport'], Schemas['CategoryCash']>
      query={query}
      describe={(report) => ({
        headline: <CashHeadline report={report} />,
        chart: <CashChart report={report} />,
        items: report.rows,
        getItemKey: (row) => `${row.type}:${row.category}`,
        grouping: {
          getKey: (row) => row.type,
          describe: (type) => ({ title: t(`reports.cash.${type === 'in' ? 'in' : 'out'}`) }),
        },
        renderRow: (row) => <CategoryRow row={row} period={period} />,
      })}
    />
  );
}

function CashHeadline({ report: { totals, opening_balance, closing_balance } }: ReportProps) {
  const { t } = useTranslation();
  return (
    <ReportHeadline
      headline={{
        label: t('reports.cash.headline'),
        value: formatCurrency(totals.paid_net),
        color: Big(totals.paid_net).lt(0) ? 'danger' : undefined,
      }}
      figures={[
        { label: t('reports.cash.in'), value: formatCurrency(totals.paid_in), color: 'success' },
        { label: t('reports.cash.out'), value: formatCurrency(totals.paid_out), color: 'danger' },
        { label: t('reports.cash.opening'), value: formatCurrency(opening_balance) },
        { label: t('reports.cash.closing'), value: formatCurrency(closing_balance) },
      ]}
    />
  );
}

function CashChart({ report: { series } }: ReportProps) {
  const { t } = useTranslation();
  const formatBucket = createBucketFormatter(series, useToday());
  return (
    <ColumnChart
      title={t('reports.charts.cash')}
      sideBySide
      series={[
        { label: t('reports.cash.in'), color: 'success' },
        { label: t('reports.cash.out'), color: 'danger' },
      ]}
      columns={series.map((bucket) => ({
        label: formatBucket(bucket).short,
        values: [Number(bucket.paid_in), Number(bucket.paid_out)],
      }))}
    />
  );
}

function CategoryRow({ row, period }: Props & { row: Schemas['CategoryCash'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { type, category } = row;
  return (
    <ListRow
      title={category}
      subtitle={t('reports.cash.count', { count: row.transaction_count })}
      trailing={
        <AppText variant="strong" tabular>
          {formatCurrency(row.paid_amount)}
        </AppText>
      }
      onPress={() => navigation.navigate('Transactions', { ...period, type, category })}
    >
      {Big(row.unpaid_amount).gt(0) && (
        <AppText variant="secondary" color="warning">
          {t(`reports.cash.unpaid.${type}`, { amount: formatCurrency(row.unpaid_amount) })}
        </AppText>
      )}
    </ListRow>
  );
}
