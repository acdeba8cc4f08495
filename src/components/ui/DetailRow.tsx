import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  value: string;
  valueColor?: ColorName;
  icon?: LucideIcon;
  onPress?: () => void;
};

/** A label and its value, as a row of a ListCard. */
export function DetailRow({ label, value, valueColor, icon, onPress }: Props) {
  const content = (
    <>
      {icon && <Icon icon={icon} />}
      <AppText color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="strong" color={valueColor} align="right" style={styles.value}>
        {value}
      </AppText>
      {onPress && <Icon icon={ChevronRight} size={16} />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable aria-label={`${label}: ${value}`} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  label: { maxWidth: '55%' },
  value: { flex: 1 },
});
