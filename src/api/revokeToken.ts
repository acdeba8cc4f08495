import type { ApiClient } from './client';
import { convertToApiError } from './errors';

/**
 * Ends a session on the server. Resolves with false when the server gave no definite answer;
 * `startTokenRevocation` then repeats the request.
 */
export async function revokeToken(api: ApiClient, token: string): Promise<boolean> {
  try {
    await api.post('/auth/logout', { token });
    return true;
  } catch (error) {
    return convertToApiError(error).isRefusal;
  }
}
