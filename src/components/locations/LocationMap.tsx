import MapPin from 'lucide-react-native/icons/map-pin';

import { formatCoordinates, getPin, type MapLocation } from '../../utils/coordinates';
import { AppText } from '../ui/AppText';
import { IconBadge } from '../ui/IconBadge';
import { Column, Row } from '../ui/Stack';
import { PinMap } from './PinMap';

type Props = { location: MapLocation & { name?: string } };

/** The map, when there is a pin and it loads, above the address and coordinates as text. */
export function LocationMap({ location }: Props) {
  const pin = getPin(location);
  return (
    <Column>
      {pin && <PinMap pin={pin} />}
      <Row>
        <IconBadge icon={MapPin} />
        <Column gap="none" grow>
          {location.name ? <AppText variant="strong">{location.name}</AppText> : null}
          <AppText variant="secondary" selectable>
            {location.address}
          </AppText>
          {pin && (
            <AppText variant="secondary" selectable>
              {formatCoordinates(pin)}
            </AppText>
          )}
        </Column>
      </Row>
    </Column>
  );
}
