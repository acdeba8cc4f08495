import { useTranslation } from 'react-i18next';

import { AnnouncementArticle } from '../../components/announcements/AnnouncementArticle';
import { AnnouncementMenu } from '../../components/announcements/AnnouncementMenu';
import { ReceiptList } from '../../components/announcements/ReceiptList';
import { RecordLoader } from '../../components/layout/RecordLoader';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useAnnouncement } from '../../hooks/announcements/useAnnouncements';
import { useRole } from '../../hooks/session/useMe';
import type { ScreenProps } from '../../navigation/types';

type Props = ScreenProps<'AnnouncementDetail'>;

export function AnnouncementDetailScreen({ route }: Props) {
  const { t } = useTranslation();
  const { isAdmin } = useRole();
  const title = t('announcements.detailTitle');
  return (
    <RecordLoader title={title} query={useAnnouncement(route.params.id)}>
      {(announcement) => (
        <Screen title={title} actions={isAdmin && <AnnouncementMenu announcement={announcement} />}>
          {isAdmin ? (
            <ReceiptList announcement={announcement} />
          ) : (
            <ScrollBody>
              <AnnouncementArticle announcement={announcement} />
            </ScrollBody>
          )}
        </Screen>
      )}
    </RecordLoader>
  );
}
