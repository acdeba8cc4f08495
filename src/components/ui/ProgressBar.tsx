import { View } from 'react-native';

import type { ColorName } from '../../theme/theme';
import { createThemedStyles, useTheme } from '../../theme/ThemeProvider';
import { RADIUS } from '../../theme/tokens';

type Props = { label: string; percent: number; color?: ColorName };

export function ProgressBar({ label, percent, color = 'brand' }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const clampedPercent = Math.max(0, Math.min(percent, 100));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(clampedPercent)}
      style={styles.track}
    >
      <View
        style={[styles.fill, { width: `${clampedPercent}%`, backgroundColor: colors[color] }]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: RADIUS.pill },
}));
