import { useEffect, useState } from 'react';

import { readJson, writeJson } from '../../utils/storage';
import { useMe } from '../session/useMe';

/** Whether this admin hid the first-run card on this device. It reads as hidden until loaded. */
export function useSetupDismissal(): { isDismissed: boolean; dismissSetup: () => void } {
  const storageKey = `@prumo/setup-dismissed:v1:${useMe().member_id}`;
  const [isDismissed, setIsDismissed] = useState(true);
  useEffect(() => {
    void readJson<boolean>(storageKey).then((value) => setIsDismissed(value ?? false));
  }, [storageKey]);

  function dismissSetup(): void {
    setIsDismissed(true);
    void writeJson(storageKey, true);
  }

  return { isDismissed, dismissSetup };
}
