import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../theme/theme';
import { useTheme } from '../../theme/ThemeProvider';

type Props = { icon: LucideIcon; tone?: Tone };

export function IconBadge({ icon: Glyph, tone = 'brand' }: Props) {
  const { background, foreground } = useTheme().tones[tone];
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: background }]}>
      <Glyph size={18} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 38,
    height: 38,
    borderRadius: 11,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
