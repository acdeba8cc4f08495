import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import { useUnreadCount } from '../../hooks/notifications/useNotifications';
import { IconButton } from '../ui/IconButton';

export function NotificationBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadCount();
  return (
    <IconButton
      icon={Bell}
      filled
      label={count > 0 ? t('notifications.bell', { count }) : t('notifications.title')}
      badgeCount={count}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
