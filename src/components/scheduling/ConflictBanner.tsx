import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '../../api/types';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';
import { getFirstName } from '../../utils/text';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Stack';

type BannerProps = { title: string; message: string; trailing?: ReactNode; children?: ReactNode };

export function ErrorBanner({ title, message, trailing, children }: BannerProps) {
  const styles = useStyles();
  return (
    <View role="alert" aria-live="polite" style={styles.banner}>
      <Icon icon={TriangleAlert} size={20} color="danger" />
      <Column gap="none" grow>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="secondary">{message}</AppText>
        {children}
      </Column>
      {trailing}
    </View>
  );
}

export function ConflictBanner({ conflict }: { conflict: Schemas['ShiftConflict'] }) {
  const { t } = useTranslation();
  const { member_name, location_name: location, start, end } = conflict;
  return (
    <ErrorBanner
      title={t('calendar.conflict.title', { name: getFirstName(member_name) })}
      message={t('calendar.conflict.detail', { location, start, end })}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.danger,
    backgroundColor: colors.surfaceRaised,
  },
}));
