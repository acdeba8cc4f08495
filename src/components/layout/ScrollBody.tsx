import type { ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { SPACING } from '../../theme/tokens';

type Props = { children: ReactNode; refreshable?: boolean };

/** A screen's padded, scrolling column of cards. */
export function ScrollBody({ children, refreshable = true }: Props) {
  const refreshProps = usePullToRefresh();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshable ? <RefreshControl {...refreshProps} /> : undefined}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xl,
  },
});
