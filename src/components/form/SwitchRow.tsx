import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';
import { ListRow } from '../ui/ListRow';
import { Touchable } from '../ui/Touchable';
import { FieldError } from './Field';

type Props = {
  label: string;
  hint?: string;
  leading?: ReactNode;
  value: boolean;
  error?: string;
  disabled?: boolean;
  onChange: (value: boolean) => void;
};

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const SLIDE_DURATION_MS = 150;

/** A row of a ListCard. The whole row is the touch target. */
export const SwitchRow = memo(function SwitchRow({
  label,
  hint,
  leading,
  value,
  error,
  disabled,
  onChange,
}: Props) {
  return (
    <View style={error ? styles.invalidRow : undefined}>
      <Touchable
        role="switch"
        aria-label={label}
        aria-checked={value}
        accessibilityHint={hint}
        disabled={disabled}
        onPress={() => onChange(!value)}
      >
        <ListRow
          title={label}
          subtitle={hint}
          leading={leading}
          trailing={<SwitchTrack isOn={value} />}
        />
      </Touchable>
      <FieldError error={error} />
    </View>
  );
});

function SwitchTrack({ isOn }: { isOn: boolean }) {
  const { colors } = useTheme();
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: SLIDE_DURATION_MS }) },
    ],
  }));
  const trackColors = isOn
    ? { backgroundColor: colors.brand, borderColor: colors.brand }
    : { backgroundColor: colors.surfaceRaised, borderColor: colors.textSecondary };
  const thumbColor = isOn ? colors.onBrand : colors.textSecondary;
  return (
    <View style={[styles.track, trackColors]}>
      <Animated.View style={[styles.thumb, { backgroundColor: thumbColor }, slideStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  invalidRow: { paddingBottom: SPACING.sm },
  track: { padding: 2, paddingRight: 2 + THUMB_TRAVEL, borderWidth: 1, borderRadius: RADIUS.pill },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADIUS.pill },
});
