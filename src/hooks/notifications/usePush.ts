import { useEffect } from 'react';

import { useRuntime } from '../../runtime';
import { useIsOnline } from '../useIsOnline';
import { useNotificationPermission } from './useNotificationPermission';
import { useOpenNotification } from './useNotifications';

/** Registers the device, displays pushes and opens the tapped ones. It never asks for permission. */
export function usePush(): void {
  const { pushGateway, services } = useRuntime();
  const { notifier, crashReporter } = services;
  const isGranted = useNotificationPermission().permission === 'granted';
  const isOnline = useIsOnline();
  const openNotification = useOpenNotification();

  useEffect(() => {
    if (!isGranted || !isOnline) return;
    // A failed registration is repeated on the next reconnect or start.
    void Promise.allSettled([
      notifier.getDeviceToken().then((token) => (token ? pushGateway.register(token) : undefined)),
    ]);
  }, [isGranted, isOnline, notifier, pushGateway]);

  useEffect(() => {
    if (!isGranted) return;
    const unsubscribe = pushGateway.onMessage(
      (message) => void notifier.show(message).catch(crashReporter.recordError),
    );
    return () => {
      unsubscribe();
      // The next person to sign in must not find this member's notifications in the tray.
      void notifier.dismissAll();
    };
  }, [isGranted, notifier, pushGateway, crashReporter]);

  useEffect(() => notifier.onOpen(openNotification), [notifier, openNotification]);
}
