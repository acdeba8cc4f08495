import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Headset from 'lucide-react-native/icons/headset';
import { memo } from 'react';

import type { Schemas } from '../../api/types';
import { useTimeZone, useToday } from '../../hooks/session/useMe';
import { formatDay } from '../../utils/dateFormats';
import { convertToZone } from '../../utils/dates';
import { formatOrderNumber } from '../../utils/orders';
import { AppText } from '../ui/AppText';
import { IconBadge } from '../ui/IconBadge';
import { ListRow } from '../ui/ListRow';

type Props = { request: Schemas['CustomerRequest'] };

export const REQUEST_APPEARANCES = {
  new: { tone: 'warning', icon: Headset },
  converted: { tone: 'success', icon: ClipboardCheck },
  closed: { tone: 'neutral', icon: Archive },
} as const;

export const CustomerRequestRow = memo(function CustomerRequestRow({ request }: Props) {
  const navigation = useNavigation();
  const today = useToday();
  const { date, time } = convertToZone(request.created_at, useTimeZone());
  return (
    <ListRow
      title={request.customer}
      subtitle={request.description}
      leading={<IconBadge {...REQUEST_APPEARANCES[request.status]} />}
      trailing={
        <>
          <AppText variant="secondary" tabular>
            {date === today ? time : formatDay(date, today)}
          </AppText>
          {request.order_number !== null && (
            <AppText variant="label">{formatOrderNumber(request.order_number)}</AppText>
          )}
        </>
      }
      onPress={() => navigation.navigate('CustomerRequestDetail', { id: request.id })}
    />
  );
});
