import { useTimeEntrySummary } from '../../hooks/timesheets/useTimeEntries';
import type { TimeEntryFilters } from '../../navigation/types';
import { formatDuration } from '../../utils/numbers';
import { sumWorkedMinutes } from '../../utils/timeEntryValue';
import { AppText } from '../ui/AppText';
import { HeroCard } from '../ui/HeroCard';
import { Column, Row } from '../ui/Stack';
import { ValueBreakdown } from './ValueBreakdown';

type Props = { title: string; filters: TimeEntryFilters };

/** The hours and values of every entry that matches `filters`, not only of the loaded pages. */
export function EntryTotalsCard({ title, filters }: Props) {
  const { data: summary } = useTimeEntrySummary(filters);
  if (!summary || sumWorkedMinutes(summary) === 0) return null;
  return (
    <HeroCard>
      <Row justify="space-between" wrap>
        <Column gap="none">
          <AppText variant="secondary">{title}</AppText>
          <AppText variant="title">{formatDuration(sumWorkedMinutes(summary))}</AppText>
        </Column>
        <ValueBreakdown summary={summary} />
      </Row>
    </HeroCard>
  );
}
