import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';

import { createThemedStyles, useTheme } from '../../theme/ThemeProvider';
import { RADIUS, SIZES, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  /** A pill, for an action inside a card or a row. */
  compact?: boolean;
  icon?: LucideIcon;
  loading?: boolean;
  disabled?: boolean;
  /** Shares the width of a Row. */
  grow?: boolean;
};

const CONTENT_COLORS = { primary: 'onBrand', secondary: 'textPrimary', danger: 'danger' } as const;

export function Button({
  label,
  onPress,
  variant = 'primary',
  compact,
  icon,
  loading,
  disabled,
  grow,
}: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || loading}
      aria-busy={loading}
      aria-label={label}
      style={[
        styles.button,
        variant === 'primary' && styles.primary,
        compact && styles.compact,
        grow && styles.grow,
      ]}
    >
      {loading ? (
        <ActivityIndicator color={colors[color]} aria-hidden />
      ) : (
        icon && <Icon icon={icon} color={color} />
      )}
      <AppText
        variant={compact ? 'label' : 'heading'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  primary: { backgroundColor: colors.brand, borderColor: colors.brand },
  compact: { minHeight: SIZES.touchTarget, borderRadius: RADIUS.pill },
  grow: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
}));
