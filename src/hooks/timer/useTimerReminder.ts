import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../runtime';
import { useAppSelector } from '../../state/store';
import { getReminderAt } from '../../utils/timer';
import { useTimer } from './useTimer';

const NOTIFICATION_ID = 'timer-reminder';

/** Keeps one local notification scheduled while the member's timer has not been stopped. */
export function useTimerReminder(): void {
  const { t } = useTranslation();
  const { notifier, crashReporter } = useRuntime().services;
  const isEnabled = useAppSelector((state) => state.preferences.remindsOfTimer);
  const timer = useTimer();
  const reminderAt = isEnabled && timer?.stoppedAt === null ? getReminderAt(timer) : null;

  useEffect(() => {
    if (reminderAt === null || reminderAt <= Date.now()) return;
    let isCancelled = false;
    const notification = {
      id: NOTIFICATION_ID,
      title: t('timer.reminder.title'),
      body: t('timer.reminder.body'),
      at: new Date(reminderAt),
    };
    notifier
      .requestPermission()
      .then((isGranted) =>
        isGranted && !isCancelled ? notifier.schedule(notification) : undefined,
      )
      .catch(crashReporter.recordError);
    return () => {
      isCancelled = true;
      notifier.cancel(NOTIFICATION_ID).catch(crashReporter.recordError);
    };
  }, [reminderAt, notifier, crashReporter, t]);
}
