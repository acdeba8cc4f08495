import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import type { QueueItem } from '../../offline/queueItem';
import { useQueueActions } from '../../offline/useQueue';
import { useFeedback } from '../feedback/FeedbackContext';
import { FieldError } from '../form/Field';
import { LinkButton } from '../ui/LinkButton';
import { Column, Row } from '../ui/Stack';
import { StatusPill } from '../ui/StatusPill';

type Props = { item: QueueItem; onEdit?: () => void };

/** The state of a queued comment or status change, with the actions that resolve it. */
export function UnsentItemState({ item, onEdit }: Props) {
  const { t } = useTranslation();
  const { confirm, runAction } = useFeedback();
  const { submitItem, discardItem } = useQueueActions();
  const isOnline = useIsOnline();

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('orders.unsent.discardTitle'),
      message: item.summary,
      confirmLabel: t('common.discard'),
      destructive: true,
    });
    if (isConfirmed)
      await runAction(() => discardItem(item.clientId), t('orders.unsent.discarded'));
  }

  return (
    <Column gap="none">
      <Row>
        {item.error ? (
          <StatusPill label={t('orders.unsent.failed')} tone="danger" icon={CircleAlert} />
        ) : (
          <StatusPill label={t('orders.unsent.queued')} tone="warning" icon={CloudUpload} />
        )}
      </Row>
      <FieldError error={item.error?.message} />
      {item.state !== 'sending' && (
        <Row gap="lg" wrap>
          {onEdit && <LinkButton label={t('common.edit')} onPress={onEdit} />}
          {item.error && isOnline && (
            <LinkButton
              label={t('common.retry')}
              onPress={() => runAction(() => submitItem(item), t('orders.unsent.resent'))}
            />
          )}
          <LinkButton label={t('common.discard')} onPress={confirmDiscard} />
        </Row>
      )}
    </Column>
  );
}
