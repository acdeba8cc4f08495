import { onlineManager } from '@tanstack/react-query';

import type { ApiClient } from './client';
import { convertToApiError } from './errors';

/** Ends a session on the server. Offline, it tries again on reconnect while the app runs. */
export async function revokeToken(api: ApiClient, token: string): Promise<void> {
  try {
    await api.post('/auth/logout', { token });
  } catch (error) {
    if (convertToApiError(error).code !== 'unreachable') return;
    const unsubscribe = onlineManager.subscribe((isOnline) => {
      if (!isOnline) return;
      unsubscribe();
      void revokeToken(api, token);
    });
  }
}
