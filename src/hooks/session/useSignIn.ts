import { useNavigation } from '@react-navigation/native';

import { convertToApiError } from '../../api/errors';
import { revokeToken } from '../../api/revokeToken';
import type { Tenant } from '../../api/types';
import { useRuntime } from '../../runtime';
import { startSession } from '../../state/sessionSlice';
import { storeMemberId } from './useStoredMemberId';

type Credentials = { email: string; password: string };

/** Makes `token` the device's session, in place of any current one. */
export function useStartSession(): (token: string) => Promise<void> {
  const { api, store } = useRuntime();
  return async (token) => {
    const me = await api.get('/me', { token });
    await storeMemberId(me);
    const previousToken = store.getState().session.token;
    store.dispatch(startSession({ token, me }));
    if (previousToken) void revokeToken(api, previousToken);
  };
}

/** Opens "No access" when the password is right and the account is not a member of `tenant`. */
export function useSignIn(): (tenant: Tenant, credentials: Credentials) => Promise<void> {
  const { api, services } = useRuntime();
  const navigation = useNavigation();
  const startDeviceSession = useStartSession();
  return async (tenant, credentials) => {
    try {
      const { token } = await api.post('/auth/login', {
        body: { ...credentials, tenant: tenant.code, device_name: services.deviceName },
      });
      await startDeviceSession(token);
    } catch (error) {
      if (convertToApiError(error).code !== 'no_membership') throw error;
      navigation.navigate('NoAccess', { tenant, email: credentials.email });
    }
  };
}
