import type { ReactNode } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';

import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { SPACING } from '../../theme/tokens';
import { FieldScrollView } from '../form/FieldScrollView';

type Props = {
  children: ReactNode;
  refreshable?: boolean;
  /** The form's `submitCount`. Each change scrolls to the first field error. */
  submitCount?: number;
};

/** A screen's padded, scrolling column of cards. */
export function ScrollBody({ children, refreshable = true, submitCount }: Props) {
  const refreshProps = usePullToRefresh();
  return (
    <FieldScrollView
      grow
      submitCount={submitCount}
      refreshControl={refreshable ? <RefreshControl {...refreshProps} /> : undefined}
      contentContainerStyle={styles.content}
    >
      {children}
    </FieldScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xl,
  },
});
