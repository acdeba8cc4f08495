import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';

import { createThemedStyles, useTheme } from '../../theme/ThemeProvider';
import { SPACING, TYPOGRAPHY } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { useFieldStyles } from './Field';
import { useScrollTarget } from './FieldScrollContext';

export type InputBoxProps = Omit<
  TextInputProps,
  'onChange' | 'onChangeText' | 'onFocus' | 'onBlur' | 'value' | 'style'
> & {
  label: string;
  value: string;
  onChange: (value: string) => void;
  isInvalid?: boolean;
  icon?: LucideIcon;
  prefix?: string;
  suffix?: string;
  /** An IconButton at the end of the box. */
  button?: ReactNode;
  ref?: Ref<TextInput>;
};

/** A text input whose `label` is for screen readers only. */
export function InputBox({
  label,
  onChange,
  isInvalid,
  icon,
  prefix,
  suffix,
  button,
  ...inputProps
}: InputBoxProps) {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxRef = useScrollTarget('focusedInput', isFocused);
  return (
    <View
      ref={boxRef}
      style={[
        fieldStyles.box,
        isFocused && fieldStyles.focusedBox,
        isInvalid && fieldStyles.invalidBox,
      ]}
    >
      {icon && <Icon icon={icon} />}
      {prefix ? <AppText color="textSecondary">{prefix}</AppText> : null}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        // Android draws the highlight opaque behind the text; iOS derives it from the caret's color.
        selectionColor={Platform.OS === 'android' ? colors.brandBorder : colors.brandText}
        cursorColor={colors.brandText}
        selectionHandleColor={colors.brandText}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        {...inputProps}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, inputProps.multiline && styles.multiline]}
      />
      {suffix ? <AppText color="textSecondary">{suffix}</AppText> : null}
      {button ? <View style={styles.button}>{button}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: SPACING.md,
    paddingHorizontal: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.textPrimary,
  },
  // Past maxHeight the input scrolls, which keeps its caret above the keyboard.
  multiline: { minHeight: 88, maxHeight: 160, textAlignVertical: 'top' },
  button: { marginRight: -SPACING.md },
}));
