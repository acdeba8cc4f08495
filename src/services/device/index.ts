import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { Services } from '../types';
import { appearance } from './appearance';
import { createCrashReporter } from './crashReporter';
import { DateTimePicker } from './DateTimePicker';
import { files } from './files';
import { GoogleMapView } from './GoogleMapView';
import { haptics } from './haptics';
import { location } from './location';
import { createNetworkMonitor } from './network';
import { createNotifier } from './notifier';
import { createStreamPushGateway } from './streamPushGateway';
import { tokenStore } from './tokenStore';

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    deviceName: Platform.OS === 'android' ? Platform.constants.Model : (Constants.deviceName ?? ''),
    tokenStore,
    network: createNetworkMonitor(),
    haptics,
    appearance,
    files,
    location,
    DateTimePicker,
    MapView: Constants.expoConfig?.extra?.hasMapsKey?.[Platform.OS] ? GoogleMapView : null,
    notifier: createNotifier(),
    createPushGateway: createStreamPushGateway,
    crashReporter: createCrashReporter(Boolean(Constants.expoConfig?.extra?.hasFirebase)),
  };
}
