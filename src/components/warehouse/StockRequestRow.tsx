import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import Check from 'lucide-react-native/icons/check';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { useRole, useTimeZone } from '../../hooks/session/useMe';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  useApproveStockRequest,
  useCancelStockRequest,
  useDeclineStockRequest,
} from '../../hooks/warehouse/useStockRequests';
import { SPACING } from '../../theme/tokens';
import { formatInstant } from '../../utils/dateFormats';
import { formatOrderNumber } from '../../utils/orders';
import { formatQuantity } from '../../utils/stock';
import { joinDetails } from '../../utils/text';
import { useFeedback } from '../feedback/FeedbackContext';
import { OfflineHint } from '../feedback/OfflineHint';
import { TextSheet } from '../form/TextSheet';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { LinkButton } from '../ui/LinkButton';
import { ListRow } from '../ui/ListRow';
import { Column, Row } from '../ui/Stack';
import { StatusPill } from '../ui/StatusPill';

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
      {status === 'pending' && (
        // The key resets a typed reason when the list recycles this row for another request.
        <Column key={request.id} gap="sm" style={styles.actions}>
          {isManager ? <DecisionButtons request={request} /> : <CancelButton request={request} />}
          <OfflineHint />
        </Column>
      )}
    </View>
  );
});

function DecisionButtons({ request }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runAction, showToast } = useFeedback();
  const isOnline = useIsOnline();
  const approveRequest = useApproveStockRequest(request.id);
  const declineRequest = useDeclineStockRequest(request.id);
  const [isDeclining, setIsDeclining] = useState(false);
  const remainder = Big(request.on_hand).minus(request.qty);
  const isShort = remainder.lt(0);

  async function submitReason(reason: string): Promise<void> {
    await declineRequest.mutateAsync(reason);
    showToast(t('warehouse.requests.decline.done'));
  }

  return (
    <>
      <AppText variant="secondary" color={isShort ? 'danger' : undefined}>
        {t(isShort ? 'warehouse.requests.shortage' : 'warehouse.requests.remainder', {
          onHand: formatQuantity(request.on_hand, request.unit),
          remainder: formatQuantity(remainder, request.unit),
        })}
      </AppText>
      <Row gap="sm">
        <Button
          label={t('warehouse.requests.decline.action')}
          variant="danger"
          compact
          grow
          disabled={!isOnline}
          onPress={() => setIsDeclining(true)}
        />
        {isShort ? (
          <Button
            label={t('warehouse.requests.restock')}
            variant="secondary"
            compact
            grow
            disabled={!isOnline}
            onPress={() =>
              navigation.navigate('StockMovementEditor', { item_id: request.item_id, type: 'in' })
            }
          />
        ) : (
          <Button
            label={t('warehouse.requests.approve.action')}
            icon={Check}
            compact
            grow
            loading={approveRequest.isPending || approveRequest.isSuccess}
            disabled={!isOnline}
            onPress={() =>
              runAction(() => approveRequest.mutateAsync(), t('warehouse.requests.approve.done'))
            }
          />
        )}
      </Row>
      <TextSheet
        title={joinDetails(request.item_name, formatQuantity(request.qty, request.unit))}
        label={t('warehouse.requests.decline.reason')}
        submitLabel={t('warehouse.requests.decline.confirm')}
        optional
        isVisible={isDeclining}
        onSubmit={submitReason}
        onClose={() => setIsDeclining(false)}
      />
    </>
  );
}

function CancelButton({ request }: Props) {
  const { t } = useTranslation();
  const { confirm, runAction } = useFeedback();
  const isOnline = useIsOnline();
  const cancelRequest = useCancelStockRequest(request.id);

  async function confirmCancel(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('warehouse.requests.cancel.title'),
      message: joinDetails(request.item_name, formatQuantity(request.qty, request.unit)),
      confirmLabel: t('warehouse.requests.cancel.action'),
      destructive: true,
    });
    if (isConfirmed)
      await runAction(() => cancelRequest.mutateAsync(), t('warehouse.requests.cancel.done'));
  }

  return (
    <Row style={styles.link}>
      <LinkButton
        label={t('warehouse.requests.cancel.action')}
        disabled={!isOnline}
        onPress={confirmCancel}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { paddingBottom: SPACING.md },
  link: { marginVertical: -SPACING.md },
});
