import { useTranslation } from 'react-i18next';

import { RecordLoader } from '../../components/layout/RecordLoader';
import { LocationForm } from '../../components/locations/LocationForm';
import { useLocation } from '../../hooks/locations/useLocations';
import type { ScreenProps } from '../../navigation/types';

type Props = ScreenProps<'LocationEditor'>;

export function LocationEditorScreen({ route }: Props) {
  return route.params ? <StoredLocationEditor id={route.params.id} /> : <LocationForm />;
}

function StoredLocationEditor({ id }: { id: string }) {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('locations.edit')} query={useLocation(id)}>
      {(location) => <LocationForm location={location} />}
    </RecordLoader>
  );
}
