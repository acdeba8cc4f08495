import { t } from 'i18next';
import { z } from 'zod';

import type { Schemas } from '../../api/types';
import { formatCoordinates, getPin, parseCoordinates } from '../../utils/coordinates';
import { requiredName, requiredText } from '../../utils/validation';
import { useForm } from '../useForm';
import { useSaveLocation } from './useLocations';

type Location = Schemas['Location'];

const schema = z.object({
  name: requiredName,
  address: requiredText,
  pin: z
    .string()
    .trim()
    .refine((text) => text === '' || parseCoordinates(text) !== null, {
      error: () => t('locations.pin.invalid'),
    })
    .transform(parseCoordinates),
});

export function useLocationForm(
  location: Location | undefined,
  onSaved: (location: Location) => void,
) {
  const saveLocation = useSaveLocation(location?.id);
  const storedPin = location && getPin(location);
  return useForm({
    schema,
    initialValues: {
      name: location?.name ?? '',
      address: location?.address ?? '',
      pin: storedPin ? formatCoordinates(storedPin) : '',
    },
    onSubmit: async ({ pin, ...values }) => {
      onSaved(await saveLocation.mutateAsync({ ...values, lat: null, lng: null, ...pin }));
    },
  });
}
