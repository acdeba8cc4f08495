import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAnnouncements } from '../../hooks/announcements/useAnnouncements';
import { CardHeader, ListCard } from '../ui/Card';
import { AnnouncementRow } from './AnnouncementRow';

const MAX_ROW_COUNT = 2;

export function UnreadAnnouncementsCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: announcements } = useAnnouncements({ read: false, limit: MAX_ROW_COUNT });
  if (!announcements?.length) return null;
  return (
    <ListCard>
      <CardHeader
        title={t('announcements.title')}
        action={{ label: t('common.seeAll'), onPress: () => navigation.navigate('Announcements') }}
      />
      {announcements.map((announcement) => (
        <AnnouncementRow key={announcement.id} announcement={announcement} />
      ))}
    </ListCard>
  );
}
