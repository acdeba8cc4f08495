import { View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type Props<Value extends string> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  const styles = useStyles();
  // Large labels would break inside words, so the segments wrap instead.
  const shouldWrap = useIsLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, shouldWrap && styles.wrappingTrack]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: 4, bottom: 4 }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="label"
              color={isSelected ? 'onBrand' : 'textSecondary'}
              align="center"
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  wrappingTrack: { flexWrap: 'wrap' },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: 9,
  },
  selected: { backgroundColor: colors.brand },
}));
