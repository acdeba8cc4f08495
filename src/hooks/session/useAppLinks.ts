import { addEventListener, getInitialURL } from 'expo-linking';
import { useEffect, useState } from 'react';

import { navigationRef } from '../../navigation/navigationRef';
import { useRuntime } from '../../runtime';
import { parseCompanyLink } from '../../utils/companyLinks';

// Android mounts the app again with the same launch link each time it recreates the activity.
let openedLaunchUrl: string | null = null;

/** Opens the link that launched the app and every later one. Returns the navigator's `onReady`. */
export function useAppLinks(): () => void {
  const { store } = useRuntime();
  const [isNavigatorReady, setIsNavigatorReady] = useState(false);

  useEffect(() => {
    if (!isNavigatorReady) return;
    function openLink(url: string | null): void {
      const link = url && parseCompanyLink(url);
      if (!link) return;
      if (link.invitation) navigationRef.navigate('AcceptInvitation', { code: link.invitation });
      else if (link.company !== store.getState().tenant?.code)
        navigationRef.navigate('OpenCompany', { company: link.company });
    }
    void getInitialURL().then((url) => {
      if (url !== openedLaunchUrl) openLink(url);
      openedLaunchUrl = url;
    });
    const subscription = addEventListener('url', ({ url }) => openLink(url));
    return () => subscription.remove();
  }, [isNavigatorReady, store]);

  return () => setIsNavigatorReady(true);
}
