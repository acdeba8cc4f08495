import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';
import { Field, useFieldStyles, type FieldProps } from './Field';

type Props = FieldProps & {
  valueLabel: string | undefined;
  icon?: LucideIcon;
  onPress: () => void;
  onClear?: () => void;
};

/** A field that shows a picked value and opens its picker. */
export function SelectField({ valueLabel, icon, onPress, onClear, ...fieldProps }: Props) {
  const fieldStyles = useFieldStyles();
  const { t } = useTranslation();
  const text = valueLabel ?? t('common.select');
  const canClear = onClear !== undefined && valueLabel !== undefined;

  function handlePress(): void {
    Keyboard.dismiss();
    onPress();
  }
  return (
    <Field {...fieldProps}>
      <View style={[fieldStyles.box, Boolean(fieldProps.error) && fieldStyles.invalidBox]}>
        <Touchable
          aria-label={`${fieldProps.label}: ${text}`}
          onPress={handlePress}
          style={styles.target}
        >
          {icon && <Icon icon={icon} />}
          <AppText
            color={valueLabel ? 'textPrimary' : 'textSecondary'}
            numberOfLines={2}
            style={styles.value}
          >
            {text}
          </AppText>
          {!canClear && !fieldProps.grow && <Icon icon={ChevronDown} size={16} />}
        </Touchable>
        {canClear && (
          <View style={styles.clearButton}>
            <IconButton
              icon={X}
              color="textSecondary"
              label={`${t('common.clear')}: ${fieldProps.label}`}
              onPress={onClear}
            />
          </View>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  target: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  value: { flex: 1 },
  clearButton: { marginHorizontal: -SPACING.md },
});
