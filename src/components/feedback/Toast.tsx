import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import type { ToastTone } from './FeedbackContext';

type Props = { message: string; tone: ToastTone };

export function Toast({ message, tone }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.layer, { top: insets.top + SPACING.sm }]}>
      <View role="status" style={[styles.toast, styles[tone]]}>
        <Icon icon={tone === 'success' ? CircleCheck : CircleAlert} color={tone} />
        <AppText variant="strong" style={styles.message}>
          {message}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  layer: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  success: { backgroundColor: tones.success.background, borderColor: colors.success },
  danger: { backgroundColor: tones.danger.background, borderColor: colors.danger },
  message: { flexShrink: 1 },
}));
