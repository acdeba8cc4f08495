import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../theme/theme';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';

type Props = { label: string; tone: Tone; icon?: LucideIcon };

/** Inside a Column, wrap it in a Row so that it keeps its own width. */
export function StatusPill({ label, tone, icon: Glyph }: Props) {
  const { background, foreground } = useTheme().tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: background }]}>
      {Glyph && <Glyph size={12} color={foreground} aria-hidden />}
      <AppText variant="chip" style={[styles.label, { color: foreground }]}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
