import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../theme/theme';
import { SIZES, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';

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
  const content = (
    <>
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
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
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
