import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { formatCurrency, formatDuration } from '../../utils/numbers';
import { getChartHours, rankByHours } from '../../utils/reports';
import { joinDetails } from '../../utils/text';
import type { Series } from '../charts/ChartCard';
import { ColumnChart } from '../charts/ColumnChart';
import { RankingChart } from '../charts/RankingChart';
import { SummaryCard } from '../finance/SummaryCard';
import { AppText } from '../ui/AppText';

type Work = Schemas['WorkTotals'];
type ChartProps = { title: string; rows: { label: string; work: Work }[] };

function formatHoursAndValue(minutes: number, value: string): string {
  return joinDetails(formatDuration(minutes), formatCurrency(value));
}

export function WorkHeadline({ work, label }: { work: Work; label?: string }) {
  const { t } = useTranslation();
  return (
    <SummaryCard
      headline={{
        label: label ?? t('reports.work.approvedHours'),
        value: formatDuration(work.approved_minutes),
      }}
      figures={[
        { label: t('reports.work.approvedValue'), value: formatCurrency(work.approved_value) },
        {
          label: t('reports.work.pending'),
          value: formatHoursAndValue(work.pending_minutes, work.pending_value),
          color: work.pending_count > 0 ? 'warning' : undefined,
        },
      ]}
    />
  );
}

function useWorkSeries(): Series[] {
  const { t } = useTranslation();
  return [
    { label: t('reports.work.approvedHours'), color: 'brandText' },
    { label: t('reports.work.pendingHours'), color: 'brandText', isFaded: true },
  ];
}

export function WorkChart({ title, rows }: ChartProps) {
  const columns = rows.map(({ label, work }) => ({ label, values: getChartHours(work) }));
  return <ColumnChart title={title} series={useWorkSeries()} columns={columns} />;
}

/** The rows with the most hours. A single row has nothing to be compared with. */
export function WorkRanking({ title, rows }: ChartProps) {
  const series = useWorkSeries();
  const bars = rankByHours(rows).map(({ label, work }) => ({
    label,
    values: getChartHours(work),
    total: formatDuration(work.approved_minutes + work.pending_minutes),
  }));
  return bars.length > 1 && <RankingChart title={title} series={series} bars={bars} />;
}

/** A row's approved and pending work, each on its own line. */
export function WorkLines({ work }: { work: Work }) {
  const { t } = useTranslation();
  return (
    <>
      {work.approved_count > 0 && (
        <AppText variant="secondary">
          {t('reports.work.approvedLine', {
            work: formatHoursAndValue(work.approved_minutes, work.approved_value),
          })}
        </AppText>
      )}
      {work.pending_count > 0 && (
        <AppText variant="secondary" color="warning">
          {t('reports.work.pendingLine', {
            work: formatHoursAndValue(work.pending_minutes, work.pending_value),
          })}
        </AppText>
      )}
    </>
  );
}
