import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Row } from './Stack';

type Props = {
  value: string;
  label: string;
  icon?: LucideIcon;
  iconColor?: ColorName;
  valueColor?: ColorName;
  onPress?: () => void;
};

const LONG_VALUE_LENGTH = 9;

/** One figure. Tiles share the width of a `<Row align="stretch">`. */
export function StatTile({
  value,
  label,
  icon,
  iconColor = 'brandText',
  valueColor,
  onPress,
}: Props) {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Row gap="xs" style={styles.figure}>
        <AppText
          variant={value.length > LONG_VALUE_LENGTH ? 'heading' : 'figure'}
          color={valueColor}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.value}
        >
          {value}
        </AppText>
        {icon && <Icon icon={icon} size={20} color={iconColor} />}
      </Row>
      <AppText variant="secondary">{label}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: SPACING.xs },
  figure: { minHeight: 28 },
  value: { flex: 1 },
});
