import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useHardwareBack } from '../../hooks/useHardwareBack';
import { SIZES, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

export type ScreenHeaderProps = {
  title?: string;
  actions?: ReactNode;
  /** Shows a close button instead of a back arrow. */
  isEditor?: boolean;
  /** Replaces going back, for the header's button and for Android's. */
  onBack?: () => void;
};

export function useIsTabScreen(): boolean {
  return use(BottomTabBarHeightContext) !== undefined;
}

/** A large title on a tab; on the stack, a centered title with Back on the left. */
export function ScreenHeader({ title, actions, isEditor, onBack }: ScreenHeaderProps) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  useHardwareBack(isFocused ? onBack : undefined);

  if (useIsTabScreen()) {
    return (
      <View style={[styles.header, styles.tabHeader]}>
        <AppText variant="title" role="heading" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        {actions}
      </View>
    );
  }
  return (
    <View style={styles.header}>
      <IconButton
        icon={isEditor ? X : ChevronLeft}
        label={isEditor ? t('common.close') : t('common.back')}
        onPress={onBack ?? navigation.goBack}
      />
      <AppText
        variant="heading"
        role={title ? 'heading' : undefined}
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={[styles.title, styles.stackTitle]}
      >
        {title}
      </AppText>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
  tabHeader: { minHeight: 64, paddingHorizontal: SPACING.lg },
  title: { flex: 1 },
  stackTitle: { fontSize: 17 },
  actions: {
    minWidth: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
