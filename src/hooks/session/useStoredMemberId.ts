import { useEffect, useState } from 'react';

import type { Me } from '../../api/types';
import { readJson, writeJson } from '../../utils/storage';

function getStorageKey(tenantCode: string, email: string): string {
  return `@prumo/member-id:v1:${tenantCode}:${email.toLowerCase()}`;
}

export function storeMemberId(me: Me): Promise<void> {
  return writeJson(getStorageKey(me.tenant.code, me.email), me.member_id);
}

/** Finds the queue of someone whose membership the server no longer returns. */
export function useStoredMemberId(tenantCode: string, email: string): string | null {
  const [memberId, setMemberId] = useState<string | null>(null);
  useEffect(() => {
    void readJson<string>(getStorageKey(tenantCode, email)).then(setMemberId);
  }, [tenantCode, email]);
  return memberId;
}
