import { createContext, use } from 'react';

import type { Me } from '../../api/types';
import { getToday } from '../../utils/dates';

export const MeContext = createContext<Me | null>(null);

/** The signed-in member. Only screens behind sign-in may call it. */
export function useMe(): Me {
  const me = use(MeContext);
  if (!me) throw new Error('useMe requires a signed-in session.');
  return me;
}

export function useRole(): { isAdmin: boolean; isManager: boolean } {
  const { role } = useMe();
  return { isAdmin: role === 'admin', isManager: role !== 'provider' };
}

export function useTimeZone(): string {
  return useMe().tenant.time_zone;
}

/** Today's date in the tenant's time zone. */
export function useToday(): string {
  return getToday(useTimeZone());
}
