import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useTimeEntrySummary } from '../../hooks/timesheets/useTimeEntries';
import type { TimeEntryFilters } from '../../navigation/types';
import { formatCurrency, formatDuration } from '../../utils/numbers';
import { AppText } from '../ui/AppText';
import { HeroCard } from '../ui/HeroCard';
import { Column, Row } from '../ui/Stack';

type Props = { summary: Schemas['EntrySummary'] };

export function sumWorkedMinutes({ approved, pending }: Schemas['EntrySummary']): number {
  return approved.minutes + pending.minutes;
}

/** The three values add up: paid work is not counted again as approved. */
export function ValueBreakdown({ summary }: Props) {
  const { t } = useTranslation();
  const unpaidValue = Big(summary.approved.value).minus(summary.paid_value);
  const lines = [
    { name: 'approved', color: 'success', value: unpaidValue },
    { name: 'pending', color: 'warning', value: summary.pending.value },
    { name: 'paid', color: 'brandText', value: summary.paid_value },
  ] as const;
  return (
    <Column gap="none">
      {lines.map(({ name, color, value }) => (
        <AppText key={name} variant="secondary">
          <AppText variant="label" color={Big(value).eq(0) ? 'textSecondary' : color}>
            {formatCurrency(value)}
          </AppText>{' '}
          {t(`timesheets.totals.${name}`)}
        </AppText>
      ))}
    </Column>
  );
}

/** The hours and values of every entry that matches `filters`, not only of the loaded pages. */
export function EntryTotalsCard({ title, filters }: { title: string; filters: TimeEntryFilters }) {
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
