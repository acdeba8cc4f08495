import { useMemo } from 'react';

import type { Grouping } from '../components/layout/GroupedList';
import { formatDayHeading } from '../utils/dateFormats';
import { convertToZone } from '../utils/dates';
import { useTimeZone, useToday } from './session/useMe';

/** Groups a list by the day, in the tenant's time zone, of the instant in each item's `field`. */
export function useDayGrouping<Field extends string>(
  field: Field,
): Grouping<Record<Field, string>> {
  const timeZone = useTimeZone();
  const today = useToday();
  return useMemo(
    () => ({
      getKey: (item) => convertToZone(item[field], timeZone).date,
      describe: (date) => ({ title: formatDayHeading(date, today) }),
    }),
    [field, timeZone, today],
  );
}
