import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useFeedback } from '../../components/feedback/FeedbackContext';
import { FormScreen } from '../../components/form/FormScreen';
import { RecordLoader } from '../../components/layout/RecordLoader';
import { LocationFields } from '../../components/locations/LocationFields';
import { useLocationForm } from '../../hooks/locations/useLocationForm';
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

function LocationForm({ location }: { location?: Schemas['Location'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const form = useLocationForm(location, () => {
    showToast(t('locations.saved'));
    navigation.goBack();
  });
  return (
    <FormScreen title={location ? t('locations.edit') : t('locations.create')} form={form}>
      <LocationFields form={form} />
    </FormScreen>
  );
}
