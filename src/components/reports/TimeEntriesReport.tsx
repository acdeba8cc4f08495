import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useTimeEntriesReport } from '../../hooks/reports/useReports';
import { useToday } from '../../hooks/session/useMe';
import type { Period } from '../../utils/dates';
import { createBucketFormatter, hasWork } from '../../utils/reports';
import { ListRow } from '../ui/ListRow';
import { ReportList } from './ReportList';
import { WorkChart, WorkHeadline, WorkLines } from './WorkFigures';

type Props = { period: Period };

export function TimeEntriesReport({ period }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const query = useTimeEntriesReport(period);
  return (
    <ReportList<Schemas['TimeEntriesReport'], Schemas['BucketWork']>
      query={query}
      describe={({ series, totals }) => {
        const formatBucket = createBucketFormatter(series, today);
        return {
          headline: <WorkHeadline work={totals} />,
          chart: (
            <WorkChart
              title={t('reports.charts.hours')}
              rows={series.map((bucket) => ({ ...bucket, label: formatBucket(bucket).short }))}
            />
          ),
          items: series.filter((bucket) => hasWork(bucket.work)).reverse(),
          getItemKey: (bucket) => bucket.date_from,
          renderRow: ({ work, ...bucketPeriod }) => (
            <ListRow
              title={formatBucket(bucketPeriod).long}
              onPress={() => navigation.navigate('TimeEntries', bucketPeriod)}
            >
              <WorkLines work={work} />
            </ListRow>
          ),
        };
      }}
    />
  );
}
