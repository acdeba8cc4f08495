import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FileText from 'lucide-react-native/icons/file-text';
import Package from 'lucide-react-native/icons/package';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import { SkeletonList } from '../../components/feedback/SkeletonList';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { WorkHeadline } from '../../components/reports/WorkFigures';
import { ListCard } from '../../components/ui/Card';
import { IconBadge } from '../../components/ui/IconBadge';
import { ListRow } from '../../components/ui/ListRow';
import { useHoursByPersonReport } from '../../hooks/reports/useReports';
import { useMe, useToday } from '../../hooks/session/useMe';
import type { ScreenProps } from '../../navigation/types';
import { getMonthPeriod } from '../../utils/dates';
import { REPORTS_BY_ROLE } from '../../utils/reports';

type Props = ScreenProps<'Reports'>;

const REPORT_ICONS = {
  'hours-by-person': Users,
  'time-entries': CalendarClock,
  'contract-progress': FileText,
  'cash-flow': Wallet,
  'stock-movements': Package,
};

export function ReportsScreen({ navigation }: Props) {
  const { t } = useTranslation();
  const { role } = useMe();
  const monthQuery = useHoursByPersonReport(getMonthPeriod(useToday()));
  return (
    <Screen title={t('reports.title')}>
      <ScrollBody>
        {monthQuery.isLoading && <SkeletonList rowCount={2} />}
        {monthQuery.data && (
          <WorkHeadline work={monthQuery.data.totals} label={t('reports.monthHeadline')} />
        )}
        <ListCard>
          {REPORTS_BY_ROLE[role].map((type) => (
            <ListRow
              key={type}
              leading={<IconBadge icon={REPORT_ICONS[type]} />}
              title={t(`reports.types.${type}.title`)}
              subtitle={t(`reports.types.${type}.description`)}
              onPress={() => navigation.navigate('Report', { type })}
            />
          ))}
        </ListCard>
      </ScrollBody>
    </Screen>
  );
}
