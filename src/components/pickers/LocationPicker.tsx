import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocationOptions } from '../../hooks/locations/useLocations';
import { useRole } from '../../hooks/session/useMe';
import { InlineLocationForm } from '../locations/InlineLocationForm';
import { Button } from '../ui/Button';
import { Picker, type RecordPickerProps } from './Picker';

/** A filter lists every location; a form lists the active ones, and lets a manager add one. */
export const LocationPicker = memo(function LocationPicker({
  label,
  ...pickerProps
}: RecordPickerProps) {
  const { t } = useTranslation();
  const { isManager } = useRole();
  const [isCreating, setIsCreating] = useState(false);
  const query = useLocationOptions();
  const isFilter = pickerProps.variant === 'chip';
  const options = (query.data ?? [])
    .filter(({ id, archived }) => !archived || isFilter || id === pickerProps.value)
    .map(({ id, name, address }) => ({ id, title: name, subtitle: address }));

  function renderCreateButton(closeSheet: () => void) {
    function handlePress(): void {
      closeSheet();
      setIsCreating(true);
    }
    return (
      <Button label={t('locations.create')} icon={Plus} variant="secondary" onPress={handlePress} />
    );
  }

  function handleSaved({ id }: { id: string }): void {
    setIsCreating(false);
    pickerProps.onChange(id);
  }

  return (
    <>
      <Picker
        label={label ?? t('locations.singular')}
        icon={MapPin}
        options={options}
        query={query}
        renderFooter={isManager && !isFilter ? renderCreateButton : undefined}
        {...pickerProps}
      />
      {isCreating && (
        <InlineLocationForm onSaved={handleSaved} onCancel={() => setIsCreating(false)} />
      )}
    </>
  );
});
