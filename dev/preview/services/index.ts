import { createStreamPushGateway } from '../../../src/services/device/streamPushGateway';
import type { Services } from '../../../src/services/types';
import { cannedAssistant } from '../../assistant/cannedAssistant';
import { createScriptedPushGateway } from '../../push/scriptedPushGateway';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { files } from './files';
import { location } from './location';
import { createNotifier } from './notifier';
import { SchematicMapView } from './SchematicMapView';

const TOKEN_KEY = 'preview.token';
const TOKENS_TO_REVOKE_KEY = 'preview.tokensToRevoke';

/**
 * Browser stand-ins for the phone's functions. `?api=` overrides the server's address,
 * `?push=scripted` the push gateway, and `?assistant=canned` the assistant.
 */
export function createPreviewServices(): Services {
  const searchParams = new URLSearchParams(window.location.search);
  const apiUrl = searchParams.get('api') ?? process.env.EXPO_PUBLIC_API_URL;
  return {
    apiUrl: apiUrl ?? 'http://localhost:8000',
    deviceName: 'Chromium',
    tokenStore: {
      getToken: async () => JSON.parse(localStorage.getItem(TOKEN_KEY) ?? 'null'),
      setToken: async (token) => localStorage.setItem(TOKEN_KEY, JSON.stringify(token)),
      deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
      getTokensToRevoke: async () => JSON.parse(localStorage.getItem(TOKENS_TO_REVOKE_KEY) ?? '[]'),
      setTokensToRevoke: async (tokens) =>
        localStorage.setItem(TOKENS_TO_REVOKE_KEY, JSON.stringify(tokens)),
    },
    network: {
      subscribe: (listener) => {
        window.addEventListener('online', () => listener(true));
        window.addEventListener('offline', () => listener(false));
        listener(navigator.onLine);
      },
    },
    haptics: { play: (feedback) => console.debug(`Haptic feedback: ${feedback}`) },
    appearance: {
      setScheme: (scheme) => {
        document.documentElement.style.colorScheme = scheme === 'system' ? 'light dark' : scheme;
      },
      setBackgroundColor: (color) => {
        document.body.style.backgroundColor = color;
      },
    },
    files,
    location,
    DateTimePicker: BrowserDateTimePicker,
    MapView: SchematicMapView,
    notifier: createNotifier(),
    createPushGateway:
      searchParams.get('push') === 'scripted' ? createScriptedPushGateway : createStreamPushGateway,
    assistant: searchParams.get('assistant') === 'canned' ? cannedAssistant : undefined,
    crashReporter: { recordError: console.error },
  };
}
