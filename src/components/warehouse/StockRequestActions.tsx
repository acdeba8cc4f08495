import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../api/types';
import { useRole } from '../../hooks/session/useMe';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  useApproveStockRequest,
  useCancelStockRequest,
  useDeclineStockRequest,
} from '../../hooks/warehouse/useStockRequests';
import { SPACING } from '../../theme/tokens';
import { formatQuantity } from '../../utils/stock';
import { joinDetails } from '../../utils/text';
import { useFeedback } from '../feedback/FeedbackContext';
import { OfflineHint } from '../feedback/OfflineHint';
import { TextSheet } from '../form/TextSheet';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { LinkButton } from '../ui/LinkButton';
import { Column, Row } from '../ui/Stack';

type Props = { request: Schemas['StockRequest'] };

function describeRequest({ item_name, qty, unit }: Props['request']): string {
  return joinDetails(item_name, formatQuantity(qty, unit));
}

/** Admins and staff decide a pending request; its author cancels it. */
export function StockRequestActions({ request }: Props) {
  const { isManager } = useRole();
  return (
    <Column gap="sm" style={styles.actions}>
      {isManager ? <DecisionButtons request={request} /> : <CancelButton request={request} />}
      <OfflineHint />
    </Column>
  );
}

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
        title={t('warehouse.requests.decline.title')}
        hint={describeRequest(request)}
        label={t('warehouse.requests.decline.reason')}
        submitLabel={t('warehouse.requests.decline.confirm')}
        optional
        destructive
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
      message: describeRequest(request),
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
