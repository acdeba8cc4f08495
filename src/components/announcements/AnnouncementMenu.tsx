import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useDeleteAnnouncement } from '../../hooks/announcements/useAnnouncements';
import { useFeedback } from '../feedback/FeedbackContext';
import { MenuButton } from '../layout/MenuButton';

type Props = { announcement: Schemas['Announcement'] };

export function AnnouncementMenu({ announcement: { id, title } }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm, runAction } = useFeedback();
  const deletion = useDeleteAnnouncement(id);

  async function deleteAnnouncement(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('announcements.delete.title'),
      message: t('announcements.delete.message'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    if (await runAction(() => deletion.mutateAsync(), t('announcements.delete.done')))
      navigation.goBack();
  }

  return (
    <MenuButton
      title={title}
      actions={[
        {
          label: t('common.edit'),
          icon: Pencil,
          onPress: () => navigation.navigate('AnnouncementEditor', { id }),
        },
        { label: t('common.delete'), icon: Trash, destructive: true, onPress: deleteAnnouncement },
      ]}
    />
  );
}
