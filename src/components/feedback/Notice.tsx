import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../theme/theme';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';

type Props = { message: string; tone?: Tone; icon?: LucideIcon };

export function Notice({ message, tone = 'neutral', icon }: Props) {
  const { background, foreground } = useTheme().tones[tone];
  const Glyph = icon ?? (tone === 'danger' || tone === 'warning' ? CircleAlert : Info);
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: background }]}
    >
      <Glyph size={16} color={foreground} aria-hidden />
      <AppText variant="label" style={[styles.message, { color: foreground }]}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.input,
  },
  message: { flex: 1 },
});
