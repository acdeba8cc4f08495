import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import type { ColorName } from '../../theme/theme';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { RADIUS, SIZES } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** Draws a round background. */
  filled?: boolean;
  color?: ColorName;
  badgeCount?: number;
  disabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  filled,
  color,
  badgeCount = 0,
  disabled,
}: Props) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, filled && styles.filled]}
    >
      <Icon
        icon={icon}
        size={filled ? 20 : 22}
        color={color ?? (filled ? 'textPrimary' : 'brandText')}
      />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <AppText variant="chip" color="onBadge" maxFontSizeMultiplier={1.2}>
            {badgeCount > 99 ? '99+' : badgeCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  filled: { backgroundColor: colors.surfaceRaised },
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 18,
    paddingHorizontal: 4,
    paddingVertical: 1,
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.badge,
  },
}));
