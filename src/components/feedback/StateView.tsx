import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../theme/theme';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

export type StateViewProps = {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: Tone;
  action?: { label: string; icon?: LucideIcon; onPress: () => void };
};

/** An empty, failed or blocked state that says what to do next. */
export function StateView({ icon: Glyph, title, message, tone = 'brand', action }: StateViewProps) {
  const { background, foreground } = useTheme().tones[tone];
  return (
    <View style={styles.state}>
      <View aria-hidden style={styles.iconFrame}>
        <View style={[styles.outerCircle, { backgroundColor: background }]} />
        <View style={[styles.innerCircle, { backgroundColor: background }]}>
          <Glyph size={28} color={foreground} />
        </View>
      </View>
      <AppText variant="heading" role="heading" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} variant={tone === 'brand' ? 'primary' : 'secondary'} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: 40,
    paddingHorizontal: SPACING.lg,
  },
  iconFrame: { padding: SPACING.sm, marginBottom: SPACING.xs },
  outerCircle: { ...StyleSheet.absoluteFill, borderRadius: RADIUS.pill, opacity: 0.45 },
  innerCircle: {
    width: 68,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  title: { fontSize: 18, lineHeight: 24 },
  message: { maxWidth: 320, marginBottom: SPACING.sm },
});
