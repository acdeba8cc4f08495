import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../theme/ThemeProvider';
import { RADIUS, SIZES, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

type FrameProps = { title: string; onClose: () => void; children: ReactNode };

export function SheetFrame({ title, onClose, children }: FrameProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  return (
    <View style={[styles.frame, { paddingTop: insets.top + SPACING.xl }]}>
      <Pressable accessible={false} focusable={false} onPress={onClose} style={styles.scrim} />
      <View style={[styles.sheet, { paddingBottom: insets.bottom + SPACING.lg }]}>
        <View style={styles.header}>
          <AppText variant="heading" role="heading" style={styles.title}>
            {title}
          </AppText>
          <IconButton icon={X} color="textSecondary" label={t('common.close')} onPress={onClose} />
        </View>
        {children}
      </View>
    </View>
  );
}

/** A bottom sheet above the keyboard. Content that can overflow brings its own scroll view. */
export function Sheet({ isVisible, ...frameProps }: FrameProps & { isVisible: boolean }) {
  const styles = useStyles();
  return (
    <Modal
      visible={isVisible}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={frameProps.title}
      onRequestClose={frameProps.onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.keyboardArea}>
        <SheetFrame {...frameProps} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  keyboardArea: { flex: 1 },
  frame: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  sheet: {
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    flexShrink: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.md,
    marginBottom: -SPACING.xs,
  },
  title: { flex: 1, fontSize: 18, lineHeight: 24 },
}));
