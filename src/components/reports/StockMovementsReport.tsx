import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useStockMovementsReport } from '../../hooks/reports/useReports';
import { useToday } from '../../hooks/session/useMe';
import type { Period } from '../../utils/dates';
import { formatDecimal } from '../../utils/numbers';
import { createBucketFormatter } from '../../utils/reports';
import { joinDetails } from '../../utils/text';
import { ColumnChart } from '../charts/ColumnChart';
import { SummaryCard } from '../finance/SummaryCard';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { ReportList } from './ReportList';

type Props = { period: Period };
type ReportProps = { report: Schemas['StockMovementsReport'] };

const MOVEMENT_TYPES = ['in', 'out', 'adjust'] as const;
const MOVEMENT_COLORS = { in: 'success', out: 'danger', adjust: 'textSecondary' } as const;

export function StockMovementsReport({ period }: Props) {
  const query = useStockMovementsReport(period);
  return (
    <ReportList<Schemas['StockMovementsReport'], Schemas['ItemMovements']>
      query={query}
      describe={(report) => ({
        headline: <StockHeadline report={report} />,
        chart: <StockChart report={report} />,
        items: report.rows,
        getItemKey: (row) => row.item_id,
        renderRow: (row) => <ItemRow row={row} period={period} />,
      })}
    />
  );
}

function StockHeadline({ report: { rows, totals } }: ReportProps) {
  const { t } = useTranslation();
  return (
    <SummaryCard
      headline={{
        label: t('reports.stock.headline'),
        value: formatDecimal(totals.in_count + totals.out_count + totals.adjust_count),
      }}
      figures={[
        ...MOVEMENT_TYPES.map((type) => ({
          label: t(`reports.stock.counts.${type}`),
          value: formatDecimal(totals[`${type}_count`]),
        })),
        { label: t('reports.stock.items'), value: formatDecimal(rows.length) },
      ]}
    />
  );
}

function StockChart({ report: { series } }: ReportProps) {
  const { t } = useTranslation();
  const formatBucket = createBucketFormatter(series, useToday());
  return (
    <ColumnChart
      title={t('reports.charts.stock')}
      series={MOVEMENT_TYPES.map((type) => ({
        label: t(`reports.stock.counts.${type}`),
        color: MOVEMENT_COLORS[type],
      }))}
      columns={series.map((bucket) => ({
        label: formatBucket(bucket).short,
        values: MOVEMENT_TYPES.map((type) => bucket[`${type}_count`]),
      }))}
    />
  );
}

function ItemRow({ row, period }: Props & { row: Schemas['ItemMovements'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const quantities = MOVEMENT_TYPES.filter((type) => !Big(row[`${type}_qty`]).eq(0)).map((type) =>
    t(`reports.stock.quantities.${type}`, { quantity: formatDecimal(row[`${type}_qty`]) }),
  );
  return (
    <ListRow
      title={row.name}
      subtitle={joinDetails(...quantities)}
      trailing={
        <>
          <AppText variant="strong" tabular>
            {formatDecimal(row.on_hand)} {row.unit}
          </AppText>
          <AppText variant="caption">{t('reports.stock.onHand')}</AppText>
        </>
      }
      onPress={() => navigation.navigate('StockItemDetail', { id: row.item_id, period })}
    />
  );
}
