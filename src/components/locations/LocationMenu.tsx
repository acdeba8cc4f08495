import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useArchiveLocation } from '../../hooks/locations/useLocations';
import { useFeedback } from '../feedback/FeedbackContext';
import { MenuButton } from '../layout/MenuButton';

type Props = { location: Schemas['Location'] };

export function LocationMenu({ location }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm, runAction } = useFeedback();
  const { mutateAsync: changeArchived } = useArchiveLocation(location.id);

  async function archiveLocation(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('locations.archive.title'),
      message: t('locations.archive.message'),
      confirmLabel: t('locations.archive.action'),
    });
    if (isConfirmed) await runAction(() => changeArchived('archive'), t('locations.archive.done'));
  }

  return (
    <MenuButton
      title={location.name}
      actions={[
        {
          label: t('locations.edit'),
          icon: Pencil,
          onPress: () => navigation.navigate('LocationEditor', { id: location.id }),
        },
        location.archived
          ? {
              label: t('locations.restore.action'),
              icon: ArchiveRestore,
              onPress: () =>
                runAction(() => changeArchived('restore'), t('locations.restore.done')),
            }
          : { label: t('locations.archive.action'), icon: Archive, onPress: archiveLocation },
      ]}
    />
  );
}
