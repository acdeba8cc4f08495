import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { AnnouncementRow } from '../../components/announcements/AnnouncementRow';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { Fab } from '../../components/ui/Fab';
import { useAnnouncements } from '../../hooks/announcements/useAnnouncements';
import { useRole } from '../../hooks/session/useMe';
import { useDayGrouping } from '../../hooks/useDayGrouping';
import type { ScreenProps } from '../../navigation/types';

type Props = ScreenProps<'Announcements'>;

export function AnnouncementsScreen({ navigation }: Props) {
  const { t } = useTranslation();
  const { isAdmin } = useRole();
  const query = useAnnouncements();
  const grouping = useDayGrouping('created_at');
  const createAction = {
    label: t('announcements.create.title'),
    onPress: () => navigation.navigate('AnnouncementEditor'),
  };
  return (
    <Screen title={t('announcements.title')}>
      <PagedList
        query={query}
        grouping={grouping}
        renderRow={(announcement) => <AnnouncementRow announcement={announcement} />}
        empty={{
          icon: Megaphone,
          title: t('announcements.empty.title'),
          message: t(`announcements.empty.${isAdmin ? 'author' : 'reader'}`),
          action: isAdmin ? { ...createAction, icon: Plus } : undefined,
        }}
      />
      {isAdmin && Boolean(query.data?.length) && <Fab {...createAction} />}
    </Screen>
  );
}
