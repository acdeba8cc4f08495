import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useArchiveLocation } from '../../hooks/locations/useLocations';
import { useArchiveAction } from '../../hooks/useArchiveAction';
import { MenuButton } from '../layout/MenuButton';

type Props = { location: Schemas['Location'] };

export function LocationMenu({ location }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const archiveAction = useArchiveAction({
    namespace: 'locations',
    isArchived: location.archived,
    mutate: useArchiveLocation(location.id).mutateAsync,
  });
  return (
    <MenuButton
      title={location.name}
      actions={[
        {
          label: t('locations.edit'),
          icon: Pencil,
          onPress: () => navigation.navigate('LocationEditor', { id: location.id }),
        },
        archiveAction,
      ]}
    />
  );
}
