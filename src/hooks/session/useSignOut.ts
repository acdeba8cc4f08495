import { useTranslation } from 'react-i18next';

import { revokeToken } from '../../api/revokeToken';
import { useFeedback } from '../../components/feedback/FeedbackContext';
import { useMemberQueueItems } from '../../offline/useQueue';
import { useRuntime } from '../../runtime';
import { endSession } from '../../state/sessionSlice';
import { useMe } from './useMe';

/** Asks first, and resolves with the answer. It works offline, and keeps unsent items. */
export function useSignOut(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { api, store } = useRuntime();
  const { confirm } = useFeedback();
  const unsentCount = useMemberQueueItems(useMe().member_id).length;
  return async () => {
    const isConfirmed = await confirm({
      title: t('session.signOut.title'),
      message: unsentCount
        ? t('session.unsent.kept', { count: unsentCount })
        : t('session.signOut.message'),
      confirmLabel: t('session.signOut.action'),
      destructive: true,
    });
    const { token } = store.getState().session;
    if (!isConfirmed || !token) return false;
    store.dispatch(endSession('signed_out'));
    void revokeToken(api, token);
    return true;
  };
}
