import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useFeedback } from '../feedback/FeedbackContext';
import { FormScreen } from '../form/FormScreen';
import { useLocationForm } from '../../hooks/locations/useLocationForm';
import { LocationFields } from './LocationFields';

export function LocationForm({ location }: { location?: Schemas['Location'] }) {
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
