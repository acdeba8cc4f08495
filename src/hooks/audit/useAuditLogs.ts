import type { Entity, QueryParams } from '../../api/types';
import { audit } from '../../i18n/pt-BR';
import { useApiQuery } from '../api/useApiQuery';
import { usePagedQuery } from '../api/usePagedQuery';

export const AUDITED_ENTITIES = Object.keys(audit.entities) as Exclude<Entity, 'notification'>[];

export function useAuditLogs(query: QueryParams<'get', '/audit-logs'>) {
  return usePagedQuery('/audit-logs', { query, entities: AUDITED_ENTITIES });
}

export function useAuditLog(id: string) {
  return useApiQuery('/audit-logs/{id}', { id, entities: AUDITED_ENTITIES });
}
