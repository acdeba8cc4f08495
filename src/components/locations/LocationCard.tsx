import { openURL } from 'expo-linking';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { buildMapUrl } from '../../utils/coordinates';
import { useFeedback } from '../feedback/FeedbackContext';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { LocationMap } from './LocationMap';

export function LocationCard({ location }: ComponentProps<typeof LocationMap>) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();

  function openMapApp(): void {
    openURL(buildMapUrl(location, Platform.OS)).catch(() =>
      showToast(t('locations.map.noApp'), 'danger'),
    );
  }

  return (
    <Card>
      <LocationMap location={location} />
      <Button
        label={t('locations.map.open')}
        icon={Navigation}
        variant="secondary"
        compact
        onPress={openMapApp}
      />
    </Card>
  );
}
