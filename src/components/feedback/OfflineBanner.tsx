import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

export function OfflineBanner() {
  const styles = useStyles();
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Icon icon={WifiOff} size={16} color="warning" />
      <AppText variant="label" color="warning" style={styles.message}>
        {t('common.offline.banner')}
      </AppText>
    </View>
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
