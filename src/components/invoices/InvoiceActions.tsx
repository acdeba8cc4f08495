import { useNavigation } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useShareDownload } from '../../hooks/api/useShareDownload';
import { useChangeInvoiceStatus } from '../../hooks/invoices/useInvoices';
import { useIsOnline } from '../../hooks/useIsOnline';
import { isAwaitingPayment } from '../../utils/invoices';
import { useFeedback } from '../feedback/FeedbackContext';
import { OfflineHint } from '../feedback/OfflineHint';
import { Button } from '../ui/Button';
import { Row } from '../ui/Stack';

type Props = { invoice: Schemas['Invoice'] };

/** The footer of an invoice that is not canceled. */
export function InvoiceActions({ invoice }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runAction } = useFeedback();
  const isOnline = useIsOnline();
  const { id, number } = invoice;
  const changeStatus = useChangeInvoiceStatus(id);
  const sharePdf = useShareDownload('/invoices/{id}/pdf');
  const isOpen = isAwaitingPayment(invoice);
  return (
    <>
      <Row>
        {invoice.status === 'draft' ? (
          <Button
            grow
            label={t('invoices.issue.action')}
            icon={Send}
            loading={changeStatus.isPending}
            disabled={!isOnline}
            onPress={() =>
              runAction(() => changeStatus.mutateAsync('issue'), t('invoices.issue.done'))
            }
          />
        ) : (
          <Button
            grow={!isOpen}
            variant="secondary"
            label={isOpen ? t('invoices.pdf') : t('invoices.sharePdf')}
            icon={Share}
            loading={sharePdf.isPending}
            disabled={!isOnline}
            onPress={() => sharePdf.mutate({ id, fileName: t('invoices.fileName', { number }) })}
          />
        )}
        {isOpen && (
          <Button
            grow
            label={t('invoices.payment.action')}
            disabled={!isOnline}
            onPress={() => navigation.navigate('InvoicePayment', { id })}
          />
        )}
      </Row>
      <OfflineHint />
    </>
  );
}
