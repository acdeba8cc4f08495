import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useHoursByPersonReport } from '../../hooks/reports/useReports';
import type { Period } from '../../utils/dates';
import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';
import { ReportList } from './ReportList';
import { WorkRanking, WorkHeadline, WorkLines } from './WorkFigures';

type Props = { period: Period };

export function HoursByPersonReport({ period }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useHoursByPersonReport(period);
  return (
    <ReportList<Schemas['HoursByPersonReport'], Schemas['PersonWork']>
      query={query}
      describe={({ rows, totals }) => ({
        headline: <WorkHeadline work={totals} />,
        chart: (
          <WorkRanking
            title={t('reports.charts.people')}
            rows={rows.map((row) => ({ ...row, label: row.name }))}
          />
        ),
        items: rows,
        getItemKey: (row) => row.member_id,
        renderRow: ({ member_id, name, work }) => (
          <ListRow
            leading={<Avatar name={name} />}
            title={name}
            onPress={() => navigation.navigate('TimeEntries', { ...period, member_id })}
          >
            <WorkLines work={work} />
          </ListRow>
        ),
      })}
    />
  );
}
