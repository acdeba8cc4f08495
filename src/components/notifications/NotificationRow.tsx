import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '../../api/types';
import { useTimeZone } from '../../hooks/session/useMe';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';
import { convertToZone } from '../../utils/dates';
import { ENTITY_ICONS } from '../../utils/entityIcons';
import { AppText } from '../ui/AppText';
import { IconBadge } from '../ui/IconBadge';
import { ListRow } from '../ui/ListRow';

type Notification = Schemas['Notification'];
type Props = { notification: Notification; onPress: (notification: Notification) => void };

export const NotificationRow = memo(function NotificationRow({ notification, onPress }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { title, body, kind, read, ref_type, created_at } = notification;
  const unreadTone = kind === 'approval_pending' ? 'warning' : 'brand';
  return (
    <ListRow
      leading={<IconBadge icon={ENTITY_ICONS[ref_type]} tone={read ? 'neutral' : unreadTone} />}
      title={title}
      subtitle={body}
      trailing={
        <>
          <AppText variant="secondary" tabular>
            {convertToZone(created_at, useTimeZone()).time}
          </AppText>
          {!read && <View role="img" aria-label={t('notifications.unread')} style={styles.dot} />}
        </>
      }
      onPress={() => onPress(notification)}
    />
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  dot: {
    width: 9,
    height: 9,
    margin: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.brandText,
  },
}));
