import type { SessionState } from '../../state/sessionSlice';
import { useAppSelector } from '../../state/store';

/** The last session on this device, when it was in the selected company. */
export function useEndedSession(): SessionState['ended'] {
  return useAppSelector(({ session, tenant }) =>
    session.ended?.tenantCode === tenant?.code ? session.ended : null,
  );
}
