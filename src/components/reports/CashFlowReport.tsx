import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useCashFlowReport } from '../../hooks/reports/useReports';
import { useToday } from '../../hooks/session/useMe';
import type { Period } from '../../utils/dates';
import { formatCurrency } from '../../utils/numbers';
import { createBucketFormatter } from '../../utils/reports';
import { describeUnpaidAmount } from '../../utils/transactions';
import { ColumnChart } from '../charts/ColumnChart';
import { AmountRow } from '../finance/AmountRow';
import { SummaryCard } from '../finance/SummaryCard';
import { StatusPill } from '../ui/StatusPill';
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
          describe: (type) => ({ title: t(`finance.totals.paid.${type === 'in' ? 'in' : 'out'}`) }),
        },
        renderRow: (row) => <CategoryRow row={row} period={period} />,
      })}
    />
  );
}

function CashHeadline({ report: { totals, opening_balance, closing_balance } }: ReportProps) {
  const { t } = useTranslation();
  return (
    <SummaryCard
      headline={{
        label: t('reports.cash.headline'),
        value: formatCurrency(totals.paid_net),
        color: Big(totals.paid_net).lt(0) ? 'danger' : undefined,
      }}
      figures={[
        {
          label: t('finance.totals.paid.in'),
          value: formatCurrency(totals.paid_in),
          color: 'success',
        },
        {
          label: t('finance.totals.paid.out'),
          value: formatCurrency(totals.paid_out),
          color: 'danger',
        },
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
        { label: t('finance.totals.paid.in'), color: 'success' },
        { label: t('finance.totals.paid.out'), color: 'danger' },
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
  const unpaidText = describeUnpaidAmount(type, row.unpaid_amount);
  return (
    <AmountRow
      title={category}
      subtitle={t('reports.cash.count', { count: row.transaction_count })}
      amount={formatCurrency(row.paid_amount)}
      status={unpaidText && <StatusPill tone="warning" label={unpaidText} />}
      onPress={() => navigation.navigate('Transactions', { ...period, type, category })}
    />
  );
}
