import { useRoute, type RouteProp } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import type { TabParamList } from '../../navigation/types';
import { useRole, useToday } from '../session/useMe';
import type { CalendarFilters, CalendarGrouping } from './useCalendarResources';

export const CALENDAR_VIEWS = ['day', 'week', 'month'] as const;

type State = {
  view: (typeof CALENDAR_VIEWS)[number];
  /** Null follows today, also past midnight. */
  date: string | null;
  grouping: CalendarGrouping;
  member_id: string | null;
  location_id: string | null;
  /** The technician or location that the day view scrolls to. Any later change clears it. */
  focusedId?: string;
};

export type Calendar = ReturnType<typeof useCalendarState>;

export function useCalendarState() {
  const { params } = useRoute<RouteProp<TabParamList, 'CalendarTab'>>();
  const { isManager } = useRole();
  const today = useToday();
  const [appliedParams, setAppliedParams] = useState(params);
  const [state, setState] = useState<State>({
    view: isManager ? 'day' : 'week',
    date: params?.date ?? null,
    grouping: 'member',
    member_id: null,
    location_id: null,
  });
  const update = (changes: Partial<State>) =>
    setState((current) => ({ ...current, focusedId: undefined, ...changes }));

  if (params !== appliedParams) {
    setAppliedParams(params);
    if (params) update({ date: params.date });
  }

  const { member_id, location_id } = state;
  // An unset filter has no key, so spreading `filters` never overwrites a value with undefined.
  const filters = useMemo(
    (): CalendarFilters => ({
      ...(member_id && { member_id }),
      ...(location_id && { location_id }),
    }),
    [member_id, location_id],
  );
  return { ...state, date: state.date ?? today, filters, update };
}
