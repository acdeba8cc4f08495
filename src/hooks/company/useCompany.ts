import type { Schemas } from '../../api/types';
import type { PickedFile } from '../../services/files';
import { useApiMutation } from '../api/useApiMutation';
import { useApiQuery } from '../api/useApiQuery';

export function useResolvedTenant(domain: string) {
  return useApiQuery('/tenants/resolve', { query: { domain }, entities: ['tenant'] });
}

export function useUpdateCompany() {
  return useApiMutation(['tenant'], (api, body: Schemas['PatchedTenantUpdateRequest']) =>
    api.patch('/company', { body }),
  );
}

/** Uploads the logo, or removes it for null. */
export function useSetLogo() {
  return useApiMutation(['tenant'], (api, file: PickedFile | null) => {
    if (!file) return api.delete('/company/logo');
    const body = new FormData();
    file.appendTo(body, 'file');
    return api.put('/company/logo', { body });
  });
}

export function useSetupProgress() {
  return useApiQuery('/company/setup', { entities: ['tenant', 'member', 'contract', 'location'] });
}
