import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../../components/feedback/FeedbackContext';
import { OfflineHint } from '../../components/feedback/OfflineHint';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { NotificationRow } from '../../components/notifications/NotificationRow';
import { PermissionCard } from '../../components/notifications/PermissionCard';
import { Button } from '../../components/ui/Button';
import { Chip, ChipRow } from '../../components/ui/Chip';
import { IconButton } from '../../components/ui/IconButton';
import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';
import {
  useMarkAllRead,
  useNotifications,
  useOpenNotification,
  useUnreadCount,
} from '../../hooks/notifications/useNotifications';
import { useDayGrouping } from '../../hooks/useDayGrouping';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/types';

type Props = ScreenProps<'Notifications'>;

const FILTERS = ['all', 'unread'] as const;

export function NotificationsScreen({ navigation }: Props) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const query = useNotifications(filter === 'unread');
  const grouping = useDayGrouping('created_at');
  const openNotification = useOpenNotification();
  const { permission } = useNotificationPermission();
  const hasUnread = useUnreadCount() > 0 || query.data?.some(({ read }) => !read);

  const toolbar = (
    <ChipRow>
      {FILTERS.map((value) => (
        <Chip
          key={value}
          label={t(`notifications.filters.${value}`)}
          selected={value === filter}
          onPress={() => setFilter(value)}
        />
      ))}
    </ChipRow>
  );
  return (
    <Screen
      title={t('notifications.title')}
      actions={
        <IconButton
          icon={Settings}
          label={t('notifications.settings.title')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }
      toolbar={toolbar}
      footer={hasUnread && <MarkAllReadButton />}
    >
      <PagedList
        query={query}
        grouping={grouping}
        header={permission === 'undetermined' ? <PermissionCard permission={permission} /> : null}
        renderRow={(notification) => (
          <NotificationRow notification={notification} onPress={openNotification} />
        )}
        empty={{
          icon: filter === 'all' ? Bell : CheckCheck,
          title: t(`notifications.empty.${filter}.title`),
          message: t(`notifications.empty.${filter}.message`),
        }}
      />
    </Screen>
  );
}

function MarkAllReadButton() {
  const { t } = useTranslation();
  const { runAction } = useFeedback();
  const markAllRead = useMarkAllRead();
  return (
    <>
      <Button
        label={t('notifications.markAll')}
        icon={CheckCheck}
        variant="secondary"
        loading={markAllRead.isPending}
        disabled={!useIsOnline()}
        onPress={() => runAction(() => markAllRead.mutateAsync(), t('notifications.markedAll'))}
      />
      <OfflineHint />
    </>
  );
}
