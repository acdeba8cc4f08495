import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../theme/tokens';
import { Touchable } from './Touchable';

type Props = { children: ReactNode; onPress?: () => void };

/** The size and spacing of a list row, which is a button when it has `onPress`. */
export function RowFrame({ children, onPress }: Props) {
  if (!onPress) return <View style={styles.row}>{children}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
});
