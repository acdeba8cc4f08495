import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ModalRegistryContext, useModalRegistry } from '../../hooks/useNativeModal';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { SIZES, SPACING } from '../../theme/tokens';
import { OfflineBanner } from '../feedback/OfflineBanner';
import { ScreenHeader, useIsTabScreen, type ScreenHeaderProps } from './ScreenHeader';

export type ScreenProps = ScreenHeaderProps & {
  /** Replaces the standard header; null removes it. */
  header?: ReactNode;
  /** Search and filters, fixed under the header. */
  toolbar?: ReactNode;
  /** The main action, fixed above the keyboard and the safe area. */
  footer?: ReactNode;
  /** A PagedList or a ScrollBody, and an optional Fab. */
  children: ReactNode;
};

export function Screen({ header, toolbar, footer, children, ...headerProps }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useIsTabScreen() ? 0 : insets.bottom;
  const windowHeight = useWindowDimensions().height;
  const { hasOpenModal, registerModal } = useModalRegistry();
  // A sheet's keyboard must not shrink the page, or a list could recycle the row that owns the sheet.
  // `enabled={false}` would keep the last padding instead of removing it.
  const keyboardOffset = hasOpenModal ? -windowHeight : -bottomInset;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={keyboardOffset}
      style={styles.page}
    >
      <View
        style={[
          styles.fill,
          {
            paddingTop: insets.top,
            paddingLeft: insets.left,
            paddingRight: insets.right,
            paddingBottom: footer ? 0 : bottomInset,
          },
        ]}
      >
        <ModalRegistryContext value={registerModal}>
          <OfflineBanner />
          <View style={[styles.fill, styles.column]}>
            {header === undefined ? <ScreenHeader {...headerProps} /> : header}
            {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
            <View style={styles.fill}>{children}</View>
          </View>
          {footer ? (
            <View style={[styles.footer, { paddingBottom: bottomInset }]}>
              <View style={[styles.column, styles.footerContent]}>{footer}</View>
            </View>
          ) : null}
        </ModalRegistryContext>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: SIZES.maxContentWidth, alignSelf: 'center' },
  toolbar: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  footer: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  footerContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
}));
