import type { LiveEvent, Schemas } from '../api/types';

export type PushMessage = Pick<
  Schemas['Notification'],
  'id' | 'kind' | 'title' | 'body' | 'ref_type' | 'ref_id'
>;

/** `blocked` means that only the phone's settings can grant the permission. */
export type NotificationPermission = 'granted' | 'undetermined' | 'blocked';

export type LocalNotifier = {
  getPermission: () => Promise<NotificationPermission>;
  /** Asks when the phone still allows asking. Resolves with whether notifications are allowed. */
  requestPermission: () => Promise<boolean>;
  openSettings: () => Promise<void>;
  /** The device's APNs or FCM token, or null when the build or the phone cannot provide one. */
  getDeviceToken: () => Promise<string | null>;
  show: (message: PushMessage) => Promise<void>;
  /** Calls `handler` for each tapped message, including one that launched the app. */
  onOpen: (handler: (message: PushMessage) => void) => () => void;
  dismissAll: () => Promise<void>;
  /** Replaces the scheduled notification with the same `id`. */
  schedule: (notification: { id: string; title: string; body: string; at: Date }) => Promise<void>;
  cancel: (id: string) => Promise<void>;
};

export type PushGateway = {
  register: (token: string) => Promise<void>;
  onMessage: (handler: (message: PushMessage) => void) => () => void;
};

/** What a gateway may ask of the server, as the signed-in member. */
export type PushConnection = {
  saveDeviceToken: (body: Schemas['DeviceTokenRequest']) => Promise<void>;
  fetchNotification: (id: string) => Promise<Schemas['Notification']>;
  subscribeToEvents: (listener: (event: LiveEvent) => void) => () => void;
};
