import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '../../api/types';
import { useRole, useTimeZone } from '../../hooks/session/useMe';
import { formatInstant } from '../../utils/dateFormats';
import { formatOrderNumber } from '../../utils/orders';
import { formatQuantity } from '../../utils/stock';
import { joinDetails } from '../../utils/text';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { StatusPill } from '../ui/StatusPill';
import { StockRequestActions } from './StockRequestActions';

type Props = { request: Schemas['StockRequest'] };

const TONES = {
  pending: 'warning',
  approved: 'success',
  declined: 'danger',
  cancelled: 'neutral',
} as const;

export const StockRequestRow = memo(function StockRequestRow({ request }: Props) {
  const { t } = useTranslation();
  const { isManager } = useRole();
  const timeZone = useTimeZone();
  const { status, order_number: orderNumber } = request;
  return (
    <View>
      <ListRow
        title={request.item_name}
        subtitle={joinDetails(
          isManager && request.member_name,
          orderNumber !== null && formatOrderNumber(orderNumber),
          formatInstant(request.created_at, timeZone),
        )}
        trailing={
          <>
            <AppText variant="heading" tabular>
              {formatQuantity(request.qty, request.unit)}
            </AppText>
            <StatusPill label={t(`warehouse.requests.status.${status}`)} tone={TONES[status]} />
          </>
        }
      >
        {request.notes ? (
          <AppText variant="secondary" color="textPrimary">
            {request.notes}
          </AppText>
        ) : null}
        {request.decline_reason ? (
          <AppText variant="secondary" color="danger">
            {request.decline_reason}
          </AppText>
        ) : null}
      </ListRow>
      {/* The key resets a typed reason when the list recycles this row for another request. */}
      {status === 'pending' && <StockRequestActions key={request.id} request={request} />}
    </View>
  );
});
