import { useQueryClient } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppSelector } from '../../state/store';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';
import { formatInstant } from '../../utils/dateFormats';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

export function OfflineBanner() {
  const styles = useStyles();
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Icon icon={WifiOff} size={16} color="warning" />
      <View style={styles.message}>
        <AppText variant="label" color="warning">
          {t('common.offline.banner')}
        </AppText>
        <LastUpdate />
      </View>
    </View>
  );
}

function LastUpdate() {
  const { t } = useTranslation();
  const timeZone = useAppSelector((state) => state.session.me?.tenant.time_zone);
  const updatedAt = useQueryClient()
    .getQueryCache()
    .findAll({ predicate: (query) => query.meta !== undefined })
    .reduce((latest, query) => Math.max(latest, query.state.dataUpdatedAt), 0);
  if (!timeZone || !updatedAt) return null;
  return (
    <AppText variant="caption" color="warning">
      {t('common.offline.lastUpdate', { time: formatInstant(updatedAt, timeZone) })}
    </AppText>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    backgroundColor: tones.warning.background,
  },
  message: { flex: 1 },
}));
