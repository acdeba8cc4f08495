import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import type { CheckIn } from '../../hooks/timesheets/useCheckIn';
import { ListCard } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';
import { LinkButton } from '../ui/LinkButton';
import { ListRow } from '../ui/ListRow';

export const CheckInCard = memo(function CheckInCard({ status, capture, remove }: CheckIn) {
  const { t } = useTranslation();
  const missing = {
    title: t('timesheets.checkIn.missing'),
    badge: { icon: MapPinOff, tone: 'neutral' },
    action: { label: t('timesheets.checkIn.capture'), onPress: capture },
  } as const;
  const { title, badge, action } = (
    {
      granted: {
        title: t('timesheets.checkIn.recorded'),
        badge: { icon: MapPin, tone: 'success' },
        action: { label: t('timesheets.checkIn.remove'), onPress: remove },
      },
      locating: {
        title: t('timesheets.checkIn.locating'),
        badge: { icon: MapPin, tone: 'brand' },
        action: null,
      },
      blocked: {
        ...missing,
        action: { label: t('timesheets.checkIn.settings'), onPress: () => Linking.openSettings() },
      },
      none: missing,
      denied: missing,
      unavailable: missing,
    } as const
  )[status];
  return (
    <ListCard>
      <ListRow
        leading={<IconBadge {...badge} />}
        title={title}
        subtitle={t(`timesheets.checkIn.hints.${status}`)}
        trailing={action && <LinkButton {...action} />}
      />
    </ListCard>
  );
});
