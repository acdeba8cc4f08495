import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from '../../theme/theme';
import { useTheme } from '../../theme/ThemeProvider';
import { TYPOGRAPHY } from '../../theme/tokens';

type Variant = keyof typeof TYPOGRAPHY;
type Props = TextProps & {
  variant?: Variant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Equal-width digits, for columns and timers. */
  tabular?: boolean;
};

const SECONDARY_VARIANTS: Variant[] = ['secondary', 'caption'];
const DISPLAY_VARIANTS: Variant[] = ['headline', 'title', 'figure'];

export function AppText({ variant = 'body', color, align, tabular, style, ...textProps }: Props) {
  const { colors } = useTheme();
  const colorName =
    color ?? (SECONDARY_VARIANTS.includes(variant) ? 'textSecondary' : 'textPrimary');
  return (
    <Text
      maxFontSizeMultiplier={DISPLAY_VARIANTS.includes(variant) ? 1.4 : 2}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[colorName], textAlign: align },
        tabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
