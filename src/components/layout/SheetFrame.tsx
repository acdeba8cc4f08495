import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../theme/ThemeProvider';
import { RADIUS, SIZES, SPACING } from '../../theme/tokens';
import { FieldScrollView } from '../form/FieldScrollView';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

export type SheetFrameProps = {
  title: string;
  /** False when `children` hold a virtualized list, which scrolls by itself. */
  scrollable?: boolean;
  /** The main action, fixed under the content. */
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
};

/** The scrim, the panel and its header, shared by Sheet and the dialogs. */
export function SheetFrame({
  title,
  scrollable = true,
  footer,
  onClose,
  children,
}: SheetFrameProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  return (
    <View
      style={[
        styles.frame,
        {
          paddingTop: insets.top + SPACING.xl,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <Pressable accessible={false} focusable={false} onPress={onClose} style={styles.scrim} />
      <View
        onAccessibilityEscape={onClose}
        style={[styles.sheet, { paddingBottom: insets.bottom + SPACING.lg }]}
      >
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

const useStyles = createThemedStyles(({ colors }) => ({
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
