import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createThemedStyles } from '../../theme/ThemeProvider';
import { RADIUS, SIZES, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: LucideIcon;
  /** Adds a chevron, for a chip that opens a picker. */
  opensPicker?: boolean;
  disabled?: boolean;
};

export function Chip({ label, onPress, selected, icon, opensPicker, disabled }: Props) {
  const styles = useStyles();
  const color = selected ? 'onBrand' : 'textPrimary';
  const isRadio = selected !== undefined && !opensPicker;
  return (
    <Touchable
      role={isRadio ? 'radio' : 'button'}
      aria-checked={isRadio ? selected : undefined}
      onPress={onPress}
      disabled={disabled}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon icon={icon} size={14} color={color} />}
        <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {opensPicker && <Icon icon={ChevronDown} size={14} color={color} />}
      </View>
    </Touchable>
  );
}

/** A line of chips that scrolls under the page's padding. */
export function ChipRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    minWidth: SIZES.touchTarget,
    maxWidth: 280,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 13,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { backgroundColor: colors.brand, borderColor: colors.brand },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg, marginVertical: -SPACING.xs },
  rowContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
}));
