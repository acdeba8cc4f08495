import { useEffect } from 'react';

import type { Schemas } from '../../api/types';
import { useAppSelector } from '../../state/store';
import { useApiMutation } from '../api/useApiMutation';
import { usePagedQuery } from '../api/usePagedQuery';
import { useIsOnline } from '../useIsOnline';

export function useUpdateName() {
  return useApiMutation(['member'], (api, body: { name: string }) => api.patch('/me', { body }));
}

export function useChangePassword() {
  return useApiMutation(['member'], (api, body: Schemas['PasswordChangeRequest']) =>
    api.post('/me/password', { body }),
  );
}

export function useOwnCompanies() {
  return usePagedQuery('/me/companies', { entities: ['tenant'], loadAll: true });
}

export function useDevices() {
  return usePagedQuery('/me/devices', { entities: ['member'] });
}

export function useSignOutDevice() {
  return useApiMutation(['member'], (api, id: string) => api.delete('/me/devices/{id}', { id }));
}

/** Tells the server the app's language, which it uses for mail. */
export function useLanguageSync(): void {
  const language = useAppSelector((state) => state.preferences.language);
  const isOnline = useIsOnline();
  const { mutate: saveLanguage } = useApiMutation([], (api, body: { language: typeof language }) =>
    api.patch('/me', { body }),
  );
  useEffect(() => {
    if (isOnline) saveLanguage({ language });
  }, [isOnline, language, saveLanguage]);
}
