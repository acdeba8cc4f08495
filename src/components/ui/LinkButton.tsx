import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type Props = { label: string; onPress: () => void; disabled?: boolean };

export function LinkButton({ label, onPress, disabled }: Props) {
  return (
    <Touchable onPress={onPress} disabled={disabled} hitSlop={SPACING.sm} style={styles.link}>
      <AppText variant="label" color="brandText">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
});
