import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import type { FieldBinding } from '../../hooks/useForm';
import { LocationPicker } from '../pickers/LocationPicker';
import type { RecordPickerProps } from '../pickers/Picker';
import { Button } from '../ui/Button';
import { InlineLocationForm } from './InlineLocationForm';

type Props = RecordPickerProps & {
  /**
   * Whether the new-location form is open. As a value of the parent form, validated by
   * `noLocationDraft`, it makes that form ask before leaving and refuse to submit.
   */
  draft: FieldBinding<boolean>;
};

/** Picks a saved location, or creates one without leaving the parent form. */
export function LocationChoiceField({ draft, ...pickerProps }: Props) {
  const { t } = useTranslation();

  function renderCreateButton(closeSheet: () => void) {
    function handlePress(): void {
      closeSheet();
      draft.onChange(true);
    }
    return (
      <Button label={t('locations.create')} icon={Plus} variant="secondary" onPress={handlePress} />
    );
  }

  function handleSaved({ id }: { id: string }): void {
    draft.onChange(false);
    pickerProps.onChange(id);
  }

  return draft.value ? (
    <InlineLocationForm
      error={draft.error}
      onSaved={handleSaved}
      onCancel={() => draft.onChange(false)}
    />
  ) : (
    <LocationPicker renderFooter={renderCreateButton} {...pickerProps} />
  );
}
