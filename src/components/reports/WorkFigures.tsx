import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { formatCurrency, formatDuration } from '../../utils/numbers';
import { getChartHours } from '../../utils/reports';
import { joinDetails } from '../../utils/text';
import { AppText } from '../ui/AppText';
import { ColumnChart } from './ColumnChart';
import { ReportHeadline } from './ReportHeadline';

type Work = Schemas['WorkTotals'];
type ChartProps = { title: string; columns: { label: string; work: Work }[] };

function describeWork(minutes: number, value: string): string {
  return joinDetails(formatDuration(minutes), formatCurrency(value));
}

export function WorkHeadline({ work, label }: { work: Work; label?: string }) {
  const { t } = useTranslation();
  return (
    <ReportHeadline
      headline={{
        label: label ?? t('reports.work.approvedHours'),
        value: formatDuration(work.approved_minutes),
      }}
      figures={[
        { label: t('reports.work.approvedValue'), value: formatCurrency(work.approved_value) },
        {
          label: t('reports.work.pending'),
          value: describeWork(work.pending_minutes, work.pending_value),
          color: work.pending_count > 0 ? 'warning' : undefined,
        },
      ]}
    />
  );
}

export function WorkChart({ title, columns }: ChartProps) {
  const { t } = useTranslation();
  if (columns.length === 0) return null;
  return (
    <ColumnChart
      title={title}
      series={[
        { label: t('reports.work.approvedHours'), color: 'brandText' },
        { label: t('reports.work.pendingHours'), color: 'brandText', isFaded: true },
      ]}
      columns={columns.map(({ label, work }) => ({ label, values: getChartHours(work) }))}
    />
  );
}

/** A row's approved and pending work, each on its own line. */
export function WorkLines({ work }: { work: Work }) {
  const { t } = useTranslation();
  return (
    <>
      {work.approved_count > 0 && (
        <AppText variant="secondary">
          {t('reports.work.approvedLine', {
            work: describeWork(work.approved_minutes, work.approved_value),
          })}
        </AppText>
      )}
      {work.pending_count > 0 && (
        <AppText variant="secondary" color="warning">
          {t('reports.work.pendingLine', {
            work: describeWork(work.pending_minutes, work.pending_value),
          })}
        </AppText>
      )}
    </>
  );
}
