import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { QueryFallback } from '../feedback/QueryView';

/** Adds the page's padding, which the edge-to-edge calendar views lack. */
export function CalendarFallback(props: ComponentProps<typeof QueryFallback>) {
  return (
    <View style={styles.page}>
      <QueryFallback {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
