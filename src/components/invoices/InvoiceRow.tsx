import { useNavigation } from '@react-navigation/native';

import type { Schemas } from '../../api/types';
import { useToday } from '../../hooks/session/useMe';
import { describeInvoiceTiming } from '../../utils/invoices';
import { formatCurrency } from '../../utils/numbers';
import { joinDetails } from '../../utils/text';
import { AmountRow } from '../finance/AmountRow';
import { InvoiceStatusPill } from './InvoiceStatusPill';

type Props = { invoice: Schemas['Invoice'] };

export function InvoiceRow({ invoice }: Props) {
  const navigation = useNavigation();
  const today = useToday();
  return (
    <AmountRow
      title={invoice.customer}
      subtitle={joinDetails(invoice.number, describeInvoiceTiming(invoice, today))}
      amount={formatCurrency(invoice.amount)}
      status={<InvoiceStatusPill status={invoice.status} />}
      onPress={() => navigation.navigate('InvoiceDetail', { id: invoice.id })}
    />
  );
}
