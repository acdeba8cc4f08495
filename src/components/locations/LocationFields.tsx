import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import type { useLocationForm } from '../../hooks/locations/useLocationForm';
import { useLocationOptions } from '../../hooks/locations/useLocations';
import { useRuntime } from '../../runtime';
import type { Coordinates } from '../../services/location';
import { formatCoordinates, getPin, parseCoordinates } from '../../utils/coordinates';
import { useFeedback } from '../feedback/FeedbackContext';
import { Notice } from '../feedback/Notice';
import { TextField } from '../form/TextField';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Row } from '../ui/Stack';
import { PinMap } from './PinMap';

type Props = { form: ReturnType<typeof useLocationForm> };

const SAO_PAULO_CENTER = { lat: -23.55052, lng: -46.633308 };

export function LocationFields({ form }: Props) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const { location, MapView } = useRuntime().services;
  const [isLocating, setIsLocating] = useState(false);
  const [isBlocked, setIsBlocked] = useState(false);
  const initialPin = useLocationOptions().data?.map(getPin).find(Boolean) ?? SAO_PAULO_CENTER;
  const pin = parseCoordinates(form.values.pin);
  const setPin = (newPin: Coordinates) => form.setValues({ pin: formatCoordinates(newPin) });

  async function pinCurrentPosition(): Promise<void> {
    setIsLocating(true);
    const result = await location.getPosition().finally(() => setIsLocating(false));
    setIsBlocked(result.status === 'blocked');
    if (result.status === 'granted') setPin(result.coordinates);
    else if (result.status !== 'blocked')
      showToast(t(`locations.position.${result.status}`), 'danger');
  }

  return (
    <>
      <TextField label={t('locations.name')} autoCapitalize="words" {...form.bind('name')} />
      <TextField
        label={t('locations.address')}
        autoCapitalize="words"
        autoComplete="street-address"
        {...form.bind('address')}
      />
      <TextField
        label={t('locations.pin.label')}
        hint={t('locations.pin.hint')}
        optional
        autoCapitalize="none"
        autoCorrect={false}
        {...form.bind('pin')}
      />
      {pin && MapView && (
        <>
          <PinMap pin={pin} onPinChange={setPin} />
          <AppText variant="secondary">{t('locations.pin.dragHint')}</AppText>
        </>
      )}
      <Row gap="sm" wrap>
        <Button
          label={t('locations.position.use')}
          icon={LocateFixed}
          variant="secondary"
          compact
          grow
          loading={isLocating}
          onPress={pinCurrentPosition}
        />
        {!pin && MapView && (
          <Button
            label={t('locations.pin.place')}
            icon={MapPin}
            variant="secondary"
            compact
            grow
            onPress={() => setPin(initialPin)}
          />
        )}
      </Row>
      {isBlocked && (
        <>
          <Notice tone="warning" message={t('locations.position.blocked')} />
          <Button
            label={t('locations.position.settings')}
            icon={Settings}
            variant="secondary"
            compact
            onPress={() => Linking.openSettings()}
          />
        </>
      )}
    </>
  );
}
