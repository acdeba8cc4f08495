import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { RowFrame } from '../ui/RowFrame';
import { Column } from '../ui/Stack';

type Props = {
  title: string;
  subtitle?: string;
  amount: string;
  amountColor?: ColorName;
  leading?: ReactNode;
  /** Shown under the amount. */
  status?: ReactNode;
  onPress?: () => void;
};

const MIN_TITLE_WIDTH = 96;

/** A list row whose amount and status move to their own lines instead of squeezing the text. */
export function AmountRow(props: Props) {
  const { title, subtitle, amount, amountColor, leading, status, onPress } = props;
  return (
    <RowFrame onPress={onPress}>
      {leading}
      <Column gap="none" grow>
        <View style={styles.line}>
          <AppText variant="strong" numberOfLines={3} style={styles.title}>
            {title}
          </AppText>
          <AppText variant="strong" color={amountColor}>
            {amount}
          </AppText>
        </View>
        <View style={[styles.line, styles.detailLine]}>
          {subtitle ? (
            <AppText variant="secondary" style={styles.subtitle}>
              {subtitle}
            </AppText>
          ) : (
            <View />
          )}
          {status}
        </View>
      </Column>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  detailLine: { alignItems: 'center', marginTop: 2, rowGap: SPACING.xs },
  title: { flexGrow: 1, flexBasis: MIN_TITLE_WIDTH },
  subtitle: { flexShrink: 1 },
});
