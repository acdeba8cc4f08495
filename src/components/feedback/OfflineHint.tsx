import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { AppText } from '../ui/AppText';

/** Goes beside a control that is disabled offline, and says why. */
export function OfflineHint() {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <AppText variant="secondary" align="center">
      {t('common.offline.disabled')}
    </AppText>
  );
}
