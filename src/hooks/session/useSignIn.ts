import type { Schemas } from '../../api/types';
import { useRuntime } from '../../runtime';
import { startSession } from '../../state/sessionSlice';

export function useSignIn(): (credentials: Schemas['SignInRequest']) => Promise<void> {
  const { api, store, services } = useRuntime();
  return async (credentials) => {
    const { token } = await api.post('/auth/login', {
      body: { ...credentials, device_name: services.deviceName },
    });
    const me = await api.get('/me', { token });
    store.dispatch(startSession({ token, me }));
  };
}
