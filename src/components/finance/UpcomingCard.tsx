import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';

import { useTransactionTotals } from '../../hooks/finance/useLedger';
import type { Period } from '../../utils/dates';
import { describeUnpaidAmount, hasTransactions, TRANSACTION_TYPES } from '../../utils/transactions';
import { AppText } from '../ui/AppText';
import { ListCard } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';
import { ListRow } from '../ui/ListRow';

type Props = { period: Period; openInvoiceAmount: string | undefined };

/** What the forecast counts but the ledger's rows omit: later transactions, and open invoices. */
export function UpcomingCard({ period, openInvoiceAmount }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const totals = useTransactionTotals(period).data;
  const hasLaterTransactions = totals !== undefined && hasTransactions(totals);
  const invoiceText = openInvoiceAmount && describeUnpaidAmount('in', openInvoiceAmount);
  if (!hasLaterTransactions && !invoiceText) return null;
  return (
    <ListCard>
      {hasLaterTransactions && (
        <ListRow
          leading={<IconBadge icon={CalendarClock} />}
          title={t('finance.upcoming.transactions')}
          onPress={() => navigation.navigate('Transactions', period)}
        >
          {TRANSACTION_TYPES.map((type) => {
            const text = describeUnpaidAmount(type, totals[`unpaid_${type}`]);
            return (
              text && (
                <AppText key={type} variant="secondary">
                  {text}
                </AppText>
              )
            );
          })}
        </ListRow>
      )}
      {invoiceText && (
        <ListRow
          leading={<IconBadge icon={ReceiptText} />}
          title={t('finance.upcoming.invoices')}
          subtitle={invoiceText}
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'FinanceTab', params: { section: 'invoices' } })
          }
        />
      )}
    </ListCard>
  );
}
