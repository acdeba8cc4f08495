import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { convertToApiError } from '../../api/errors';
import { invalidateEntities } from '../../api/queryClient';
import { useFeedback } from '../../components/feedback/FeedbackContext';
import { useRuntime } from '../../runtime';
import { findConflictingShift } from '../../utils/calendarLayout';
import { addDays, getWeekPeriod } from '../../utils/dates';
import { convertToInstants, isAwayFromOrder, type Shift } from '../../utils/shifts';
import { useShifts, useUpdateShift } from '../scheduling/useShifts';
import { useTimeZone } from '../session/useMe';
import type { ShiftMove } from './useShiftDrag';

export type MoveFailure = { move: ShiftMove; message: string };

/** Sends a drop to the server. `pendingMove` lasts until the calendar shows the result. */
export function useShiftMove() {
  const { t } = useTranslation();
  const { confirm, showToast } = useFeedback();
  const { queryClient, services } = useRuntime();
  const timeZone = useTimeZone();
  const { mutateAsync: updateShift } = useUpdateShift();
  const [pendingMove, setPendingMove] = useState<ShiftMove | null>(null);
  const [failure, setFailure] = useState<MoveFailure | null>(null);

  async function confirmLocation({ shift, target: { location_id } }: ShiftMove): Promise<boolean> {
    if (location_id === shift.location_id || !isAwayFromOrder({ ...shift, location_id }))
      return true;
    return confirm({
      title: t('calendar.drag.otherLocation.title'),
      message: t('calendar.drag.otherLocation.message', { number: shift.order?.number }),
      confirmLabel: t('calendar.drag.otherLocation.confirm'),
    });
  }

  async function saveMove(move: ShiftMove): Promise<void> {
    const { shift, target } = move;
    const { member_id, location_id } = target;
    try {
      await updateShift({
        id: shift.id,
        member_id,
        location_id,
        ...convertToInstants(target, timeZone),
      });
      showToast(shift.series_id ? t('calendar.drag.movedOne') : t('calendar.drag.moved'));
      await invalidateEntities(queryClient, ['shift']);
    } catch (error) {
      services.haptics.play('error');
      setFailure({ move, message: convertToApiError(error).message });
    }
  }

  async function moveShift(move: ShiftMove): Promise<void> {
    setFailure(null);
    setPendingMove(move);
    if (await confirmLocation(move)) await saveMove(move);
    setPendingMove((current) => (current === move ? null : current));
  }

  return { moveShift, pendingMove, failure, clearFailure: () => setFailure(null) };
}

/** Also reads the target technician's week, since filters and other dates hide some shifts. */
export function useMoveConflict(move: ShiftMove | null, visibleShifts: Shift[]) {
  const week = move && getWeekPeriod(move.target.date);
  const { data: memberShifts = [] } = useShifts(
    {
      member_id: move?.target.member_id,
      date_from: week?.date_from,
      date_to: week ? addDays(week.date_to, 1) : undefined,
    },
    move !== null,
  );
  if (!move) return undefined;
  return findConflictingShift([...visibleShifts, ...memberShifts], move.shift.id, move.target);
}
