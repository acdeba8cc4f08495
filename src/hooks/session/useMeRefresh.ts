import { useEffect } from 'react';

import { updateMe } from '../../state/sessionSlice';
import { useAppDispatch } from '../../state/store';
import { useApiQuery } from '../api/useApiQuery';

/** Keeps the stored member, role, rates and branding equal to the server's. */
export function useMeRefresh(): void {
  const dispatch = useAppDispatch();
  const { data: me } = useApiQuery('/me', { entities: ['member', 'member_rate', 'tenant'] });
  useEffect(() => {
    if (me) dispatch(updateMe(me));
  }, [dispatch, me]);
}
