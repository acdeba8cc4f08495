import { useEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../../components/feedback/FeedbackContext';
import {
  getTimer,
  subscribeToTimers,
  updateTimer,
  type TimerChange,
} from '../../state/timerStorage';
import type { Timer } from '../../utils/timer';
import { useMe } from '../session/useMe';

/** The signed-in member's timer: null when there is none, undefined while storage is read. */
export function useTimer(): Timer | null | undefined {
  const { member_id: memberId } = useMe();
  useEffect(() => {
    void updateTimer(memberId, (timer) => timer);
  }, [memberId]);
  return useSyncExternalStore(subscribeToTimers, () => getTimer(memberId));
}

export function useChangeTimer(): (change: TimerChange) => Promise<void> {
  const { member_id: memberId } = useMe();
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  return (change) =>
    updateTimer(memberId, change).catch(() => showToast(t('timer.storageError'), 'danger'));
}

/** Removes the timer whose id is `clientId`, once its entry is saved. Ignores any other id. */
export function useClearTimer(): (clientId: string | undefined) => void {
  const changeTimer = useChangeTimer();
  return (clientId) => void changeTimer((timer) => (timer?.id === clientId ? null : timer));
}
