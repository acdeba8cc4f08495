import { useMemo } from 'react';

import type { Schemas } from '../../api/types';
import { useLocationOptions } from '../locations/useLocations';
import { useMemberOptions } from '../members/useMemberOptions';

export type CalendarFilters = { member_id?: string; location_id?: string };
export type CalendarGrouping = Schemas['ShiftGrouping'];

/** A technician or a location: a column of the day view, or a row of the week view. */
export type CalendarResource = { id: string; name: string };

/**
 * Lists the active providers or locations, and any other in `bookedIds`. Unfiltered technicians
 * stay in name order, so that each keeps a column from day to day; otherwise the booked come first.
 */
export function useCalendarResources(
  grouping: CalendarGrouping,
  filters: CalendarFilters,
  bookedIds: ReadonlySet<string | null>,
) {
  const membersQuery = useMemberOptions();
  const locationsQuery = useLocationOptions();
  const members = membersQuery.data;
  const locations = locationsQuery.data;
  const selectedId = filters[`${grouping}_id`];
  const sortsBookedFirst = grouping === 'location' || filters.location_id !== undefined;

  const resources = useMemo((): CalendarResource[] | undefined => {
    const candidates =
      grouping === 'member'
        ? members?.map((row) => ({ ...row, isListed: row.active && row.role === 'provider' }))
        : locations?.map((row) => ({ ...row, isListed: !row.archived }));
    return candidates
      ?.filter(({ id, isListed }) =>
        selectedId ? id === selectedId : isListed || bookedIds.has(id),
      )
      .sort((first, second) =>
        sortsBookedFirst ? Number(bookedIds.has(second.id)) - Number(bookedIds.has(first.id)) : 0,
      );
  }, [grouping, members, locations, selectedId, sortsBookedFirst, bookedIds]);

  return { resources, query: grouping === 'member' ? membersQuery : locationsQuery };
}
