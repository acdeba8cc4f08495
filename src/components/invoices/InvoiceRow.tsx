import { useNavigation } from '@react-navigation/native';

import type { Schemas } from '../../api/types';
import { useToday } from '../../hooks/session/useMe';
import { describeInvoiceTiming } from '../../utils/invoices';
import { formatCurrency } from '../../utils/numbers';
import { joinDetails } from '../../utils/text';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { InvoiceStatusPill } from './InvoiceStatusPill';

type Props = { invoice: Schemas['Invoice'] };

export function InvoiceRow({ invoice }: Props) {
  const navigation = useNavigation();
  const today = useToday();
  return (
    <ListRow
      title={invoice.customer}
      subtitle={joinDetails(invoice.number, describeInvoiceTiming(invoice, today))}
      trailing={
        <>
          <AppText variant="strong">{formatCurrency(invoice.amount)}</AppText>
          <InvoiceStatusPill status={invoice.status} />
        </>
      }
      onPress={() => navigation.navigate('InvoiceDetail', { id: invoice.id })}
    />
  );
}
