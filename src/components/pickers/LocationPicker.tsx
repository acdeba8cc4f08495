import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocationOptions } from '../../hooks/locations/useLocations';
import { Picker, type RecordPickerProps } from './Picker';

type Props = RecordPickerProps & Pick<ComponentProps<typeof Picker>, 'renderFooter'>;

/** A filter lists every location; a form lists the active ones. */
export const LocationPicker = memo(function LocationPicker({ label, ...pickerProps }: Props) {
  const { t } = useTranslation();
  const query = useLocationOptions();
  const isFilter = pickerProps.variant === 'chip';
  const options = (query.data ?? [])
    .filter(({ id, archived }) => !archived || isFilter || id === pickerProps.value)
    .map(({ id, name, address }) => ({ id, title: name, subtitle: address }));
  return (
    <Picker
      label={label ?? t('locations.singular')}
      icon={MapPin}
      options={options}
      query={query}
      {...pickerProps}
    />
  );
});
