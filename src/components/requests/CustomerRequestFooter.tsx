import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import {
  useCloseCustomerRequest,
  useReopenCustomerRequest,
} from '../../hooks/requests/useCustomerRequests';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useFeedback } from '../feedback/FeedbackContext';
import { OfflineHint } from '../feedback/OfflineHint';
import { TextSheet } from '../form/TextSheet';
import { Button } from '../ui/Button';
import { Row } from '../ui/Stack';

type Props = { request: Schemas['CustomerRequest'] };

const COMMON_REASONS = ['solved', 'withdrawn', 'duplicate', 'outOfArea'] as const;

export function CustomerRequestFooter({ request }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runAction } = useFeedback();
  const isOnline = useIsOnline();
  const reopenRequest = useReopenCustomerRequest(request.id);
  const { order_id: orderId } = request;

  if (orderId) {
    return (
      <Button
        label={t('requests.openOrder', { number: request.order_number })}
        icon={ClipboardList}
        onPress={() => navigation.navigate('OrderDetail', { id: orderId })}
      />
    );
  }
  return (
    <>
      {request.status === 'new' ? (
        <TriageButtons request={request} />
      ) : (
        <Button
          label={t('requests.reopen.action')}
          icon={RotateCcw}
          variant="secondary"
          loading={reopenRequest.isPending}
          disabled={!isOnline}
          onPress={() => runAction(() => reopenRequest.mutateAsync(), t('requests.reopen.done'))}
        />
      )}
      <OfflineHint />
    </>
  );
}

function TriageButtons({ request }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const isOnline = useIsOnline();
  const closeRequest = useCloseCustomerRequest(request.id);
  const [isClosing, setIsClosing] = useState(false);

  async function submitReason(reason: string): Promise<void> {
    await closeRequest.mutateAsync(reason);
    showToast(t('requests.close.done'));
  }

  return (
    <Row gap="sm" align="stretch">
      <Button
        label={t('requests.close.action')}
        variant="secondary"
        disabled={!isOnline}
        onPress={() => setIsClosing(true)}
      />
      <Button
        label={t('requests.convert')}
        grow
        disabled={!isOnline}
        onPress={() => navigation.navigate('OrderEditor', { request_id: request.id })}
      />
      <TextSheet
        title={t('requests.close.title')}
        label={t('requests.close.reason')}
        suggestions={COMMON_REASONS.map((name) => t(`requests.close.reasons.${name}`))}
        submitLabel={t('requests.close.confirm')}
        isVisible={isClosing}
        onSubmit={submitReason}
        onClose={() => setIsClosing(false)}
      />
    </Row>
  );
}
