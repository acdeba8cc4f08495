import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useChangeInvoiceStatus } from '../../hooks/invoices/useInvoices';
import { isAwaitingPayment } from '../../utils/invoices';
import { useFeedback } from '../feedback/FeedbackContext';
import { MenuButton } from '../layout/MenuButton';

type Props = { invoice: Schemas['Invoice'] };

export function InvoiceMenu({ invoice }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm, runAction } = useFeedback();
  const changeStatus = useChangeInvoiceStatus(invoice.id);
  const isDraft = invoice.status === 'draft';

  async function confirmRevert(verb: 'undo-payment' | 'cancel'): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`invoices.revert.${verb}.title`),
      message: t(`invoices.revert.${verb}.message`),
      confirmLabel: t(`invoices.revert.${verb}.action`),
      destructive: true,
    });
    if (isConfirmed)
      await runAction(() => changeStatus.mutateAsync(verb), t(`invoices.revert.${verb}.done`));
  }

  return (
    <MenuButton
      title={t('invoices.name', { number: invoice.number })}
      actions={[
        isDraft && {
          label: t('invoices.edit'),
          icon: Pencil,
          onPress: () => navigation.navigate('InvoiceEditor', { id: invoice.id }),
        },
        (isDraft || isAwaitingPayment(invoice)) && {
          label: t('invoices.revert.cancel.action'),
          icon: Ban,
          destructive: true,
          onPress: () => confirmRevert('cancel'),
        },
        invoice.status === 'paid' && {
          label: t('invoices.revert.undo-payment.action'),
          icon: Undo2,
          onPress: () => confirmRevert('undo-payment'),
        },
      ]}
    />
  );
}
