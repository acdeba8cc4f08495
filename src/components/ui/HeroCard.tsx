import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { createThemedStyles, useTheme } from '../../theme/ThemeProvider';
import { Card } from './Card';

type Props = { children: ReactNode };

/** A screen's summary card, tinted with the tenant's color. */
export function HeroCard({ children }: Props) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const gradientId = useId();
  return (
    <Card style={styles.card}>
      <View style={styles.gradient} aria-hidden>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0.7" y2="1">
              <Stop
                offset="0"
                stopColor={colors.brand}
                stopOpacity={scheme === 'dark' ? 0.26 : 0.16}
              />
              <Stop offset="0.8" stopColor={colors.brand} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { borderColor: colors.brandBorder, overflow: 'hidden' },
  gradient: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
}));
