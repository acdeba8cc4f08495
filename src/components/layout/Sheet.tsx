import { NavigationContext } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { use, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../theme/ThemeProvider';
import { RADIUS, SIZES, SPACING } from '../../theme/tokens';
import { FieldScrollContext } from '../form/FieldScrollContext';
import { FieldScrollView } from '../form/FieldScrollView';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

type FrameProps = {
  title: string;
  /** False when `children` hold a virtualised list, which scrolls by itself. */
  scrollable?: boolean;
  /** The main action, fixed under the content. */
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
};

type Props = FrameProps & { isVisible: boolean; onShow?: () => void };

export function SheetFrame({ title, scrollable = true, footer, onClose, children }: FrameProps) {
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
        {scrollable ? (
          <FieldScrollView contentContainerStyle={styles.content}>{children}</FieldScrollView>
        ) : (
          <View style={[styles.content, styles.shrinkingContent]}>{children}</View>
        )}
        {footer ? <View style={[styles.content, styles.footer]}>{footer}</View> : null}
      </View>
    </View>
  );
}

/** A bottom sheet above the keyboard. */
export function Sheet({ isVisible, onShow, ...frameProps }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const navigation = use(NavigationContext);
  const { title, onClose } = frameProps;

  // A Modal would stay above the screen that a tapped notification or link opens.
  useEffect(() => {
    if (isVisible) return navigation?.addListener('blur', onClose);
  }, [isVisible, navigation, onClose]);

  return (
    <Modal
      visible={isVisible}
      transparent
      animationType={isMotionReduced ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onShow={onShow}
      onRequestClose={onClose}
    >
      {/* The sheet's fields are outside the scroll view of the screen that renders it. */}
      <FieldScrollContext value={null}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={styles.keyboardArea}
        >
          <SheetFrame {...frameProps} />
        </KeyboardAvoidingView>
      </FieldScrollContext>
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
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  title: { flex: 1, fontSize: 18, lineHeight: 24 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  shrinkingContent: { flexShrink: 1 },
  footer: { paddingTop: SPACING.md },
}));
