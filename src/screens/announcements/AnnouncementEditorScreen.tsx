import { useTranslation } from 'react-i18next';

import { AnnouncementForm } from '../../components/announcements/AnnouncementForm';
import { RecordLoader } from '../../components/layout/RecordLoader';
import { useAnnouncement } from '../../hooks/announcements/useAnnouncements';
import type { ScreenProps } from '../../navigation/types';

type Props = ScreenProps<'AnnouncementEditor'>;

export function AnnouncementEditorScreen({ route }: Props) {
  return route.params ? <StoredAnnouncementEditor id={route.params.id} /> : <AnnouncementForm />;
}

function StoredAnnouncementEditor({ id }: { id: string }) {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('announcements.edit.title')} query={useAnnouncement(id)}>
      {(announcement) => <AnnouncementForm announcement={announcement} />}
    </RecordLoader>
  );
}
