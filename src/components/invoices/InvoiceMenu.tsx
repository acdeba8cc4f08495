import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useChangeInvoiceStatus } from '../../hooks/finance/useInvoices';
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

  function buildConfirmedAction(name: 'cancel' | 'undoPayment', action: () => Promise<unknown>) {
    const label = t(`invoices.${name}.action`);
    async function onPress(): Promise<void> {
      const isConfirmed = await confirm({
        title: t(`invoices.${name}.title`),
        message: t(`invoices.${name}.message`),
        confirmLabel: label,
        destructive: true,
      });
      if (isConfirmed) await runAction(action, t(`invoices.${name}.done`));
    }
    return { label, destructive: true, onPress };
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
          icon: Ban,
          ...buildConfirmedAction('cancel', () => changeStatus.mutateAsync('cancel')),
        },
        invoice.status === 'paid' && {
          icon: Undo2,
          ...buildConfirmedAction('undoPayment', () => changeStatus.mutateAsync('undo-payment')),
        },
      ]}
    />
  );
}
