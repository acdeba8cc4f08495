import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import type { Grouping } from '../../components/layout/GroupedList';
import { formatDayHeading, formatPeriod } from '../../utils/dateFormats';
import { addDays, getWeekPeriod } from '../../utils/dates';
import { formatDuration } from '../../utils/numbers';
import type { PagedQuery } from '../api/usePagedQuery';
import { useRole, useToday } from '../session/useMe';

type Entry = Schemas['TimeEntryListItem'];

const getDate = (entry: Entry) => entry.date;
const getWeekStart = (entry: Entry) => getWeekPeriod(entry.date).date_from;

/** Every row repeats the total of its date, so each date counts once. */
function formatTotal(entries: Entry[]): string | undefined {
  const minutesByDate = new Map(entries.map((entry) => [entry.date, entry.day_minutes]));
  const minutes = [...minutesByDate.values()].reduce((total, value) => total + value, 0);
  return minutes > 0 ? formatDuration(minutes) : undefined;
}

/** Groups the team's entries by day, and a provider's own, about one a day, by week. */
export function useEntryGrouping(query: PagedQuery<Entry>): Grouping<Entry> {
  const { t } = useTranslation();
  const today = useToday();
  if (useRole().isManager) {
    return {
      getKey: getDate,
      describe: (date, entries) => ({
        title: formatDayHeading(date, today),
        detail: formatTotal(entries),
      }),
    };
  }

  const currentWeekStart = getWeekPeriod(today).date_from;
  const relativeNames = {
    [currentWeekStart]: t('common.period.thisWeek'),
    [addDays(currentWeekStart, -7)]: t('common.period.lastWeek'),
  };
  return {
    getKey: getWeekStart,
    describe: (weekStart, entries) => {
      const mayContinue = query.hasNextPage && entries.at(-1) === query.data?.at(-1);
      return {
        title: relativeNames[weekStart] ?? formatPeriod(getWeekPeriod(weekStart), today),
        detail: mayContinue ? undefined : formatTotal(entries),
      };
    },
  };
}
