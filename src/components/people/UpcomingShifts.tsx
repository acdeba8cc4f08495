import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useShiftPages } from '../../hooks/scheduling/useShifts';
import { ShiftRow } from '../scheduling/ShiftRow';
import { CardHeader, ListCard } from '../ui/Card';

type Props = {
  memberId: string;
  /** Shown under the shifts. */
  children?: ReactNode;
};

const LISTED_SHIFT_COUNT = 3;

/** A person's next shifts, or nothing when they have none. */
export function UpcomingShifts({ memberId, children }: Props) {
  const { t } = useTranslation();
  const shifts = useShiftPages({
    member_id: memberId,
    upcoming: true,
    limit: LISTED_SHIFT_COUNT,
  }).data;
  if (!shifts?.length) return null;
  return (
    <ListCard>
      <CardHeader title={t('people.upcomingShifts')} />
      {shifts.map((shift) => (
        <ShiftRow key={shift.id} shift={shift} showsDate />
      ))}
      {children}
    </ListCard>
  );
}
