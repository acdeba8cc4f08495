import type { ComponentType } from 'react';

import type { AssistantGateway } from './assistant';
import type { CrashReporter } from './crashReporter';
import type { FileService } from './files';
import type { LocationService, MapViewProps } from './location';
import type { LocalNotifier, PushConnection, PushGateway } from './notifications';

type StoredToken = { token: string; memberId: string };

export type TokenStore = {
  getToken: () => Promise<StoredToken | null>;
  setToken: (token: StoredToken) => Promise<void>;
  deleteToken: () => Promise<void>;
  /** Tokens of ended sessions that the server may still accept. */
  getTokensToRevoke: () => Promise<string[]>;
  setTokensToRevoke: (tokens: string[]) => Promise<void>;
};

export type NetworkMonitor = {
  /** Calls `listener` with the current state, and again on each change. */
  subscribe: (listener: (isConnected: boolean) => void) => void;
};

export type Haptics = { play: (feedback: 'success' | 'error' | 'selection') => void };

/** Styles what the OS draws: pickers, the share sheet, spinners and the window behind the screens. */
export type SystemAppearance = {
  setScheme: (scheme: 'system' | 'dark' | 'light') => void;
  setBackgroundColor: (color: string) => void;
};

/** `value` is `YYYY-MM-DD` in date mode and `HH:MM` in time mode. */
export type DateTimePickerProps = {
  mode: 'date' | 'time';
  isVisible: boolean;
  label: string;
  value: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
};

/** Everything that the app needs from the device. Each entry point supplies its own. */
export type Services = {
  apiUrl: string;
  deviceName: string;
  tokenStore: TokenStore;
  network: NetworkMonitor;
  haptics: Haptics;
  appearance: SystemAppearance;
  files: FileService;
  location: LocationService;
  notifier: LocalNotifier;
  createPushGateway: (connection: PushConnection) => PushGateway;
  crashReporter: CrashReporter;
  /** Replaces the server's assistant. */
  assistant?: AssistantGateway;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Null when the build has no Maps key. */
  MapView: ComponentType<MapViewProps> | null;
};
