export type LocalNotifier = {
  /** Asks when the phone still allows asking. Resolves with whether notifications are allowed. */
  requestPermission: () => Promise<boolean>;
  /** Replaces the scheduled notification with the same `id`. */
  schedule: (notification: { id: string; title: string; body: string; at: Date }) => Promise<void>;
  cancel: (id: string) => Promise<void>;
};

export type PushMessage = { title: string; body: string };

export type PushGateway = {
  register: (token: string) => Promise<void>;
  onMessage: (handler: (message: PushMessage) => void) => () => void;
};
