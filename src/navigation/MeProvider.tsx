import { useMemo, type ReactNode } from 'react';

import { MeContext } from '../hooks/session/useMe';
import { useNow } from '../hooks/useNow';
import { useAppSelector } from '../state/store';
import { convertToZone } from '../utils/dates';

type Props = { children: ReactNode };

export function MeProvider({ children }: Props) {
  const me = useAppSelector((state) => state.session.me);
  const now = useNow();
  const today = me && convertToZone(now, me.tenant.time_zone).date;
  // A phone keeps the app in memory overnight. A new value each day re-renders `useToday`'s callers.
  const value = useMemo(() => me && { ...me, today }, [me, today]);

  return (
    // The key drops every screen of the previous member or role at once.
    <MeContext key={`${me?.member_id}:${me?.role}`} value={value}>
      {children}
    </MeContext>
  );
}
