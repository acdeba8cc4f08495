import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useToday } from '../../hooks/session/useMe';
import { formatFullDate, formatPeriod } from '../../utils/dateFormats';
import { describeInvoiceTiming } from '../../utils/invoices';
import { formatCurrency } from '../../utils/numbers';
import { AmountHeadline } from '../ui/AmountHeadline';
import { AppText } from '../ui/AppText';
import { Card, ListCard } from '../ui/Card';
import { DetailRow } from '../ui/DetailRow';
import { HeroCard } from '../ui/HeroCard';
import { ListRow } from '../ui/ListRow';
import { Column, Row } from '../ui/Stack';
import { InvoiceStatusPill } from './InvoiceStatusPill';

type Props = { invoice: Schemas['Invoice'] };

export function InvoiceOverview({ invoice }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { amount, amount_received, work_from, work_to } = invoice;
  const workPeriod = work_from && work_to && { date_from: work_from, date_to: work_to };
  const openEntries = () => navigation.navigate('TimeEntries', { invoice_id: invoice.id });
  return (
    <>
      <HeroCard>
        <Row align="flex-start">
          <Column grow>
            <AppText variant="strong">{invoice.customer}</AppText>
          </Column>
          <InvoiceStatusPill status={invoice.status} />
        </Row>
        <Column gap="none">
          <AmountHeadline text={formatCurrency(amount)} />
          <AppText variant="secondary" color={invoice.status === 'overdue' ? 'danger' : undefined}>
            {describeInvoiceTiming(invoice, today)}
          </AppText>
        </Column>
      </HeroCard>
      <ListCard>
        <DetailRow
          label={t('invoices.fields.issuedOn')}
          value={formatFullDate(invoice.issued_on)}
        />
        <DetailRow label={t('invoices.fields.dueOn')} value={formatFullDate(invoice.due_on)} />
        {workPeriod && (
          <DetailRow label={t('invoices.work.period')} value={formatPeriod(workPeriod, today)} />
        )}
        {workPeriod && (
          <DetailRow
            label={t('invoices.work.title')}
            value={t('finance.entryCount', { count: invoice.entry_count })}
            onPress={invoice.status === 'cancelled' ? undefined : openEntries}
          />
        )}
        {amount_received && (
          <DetailRow
            label={t('invoices.payment.amount')}
            value={formatCurrency(amount_received)}
            valueColor="success"
          />
        )}
        {amount_received && Big(amount).gt(amount_received) && (
          <DetailRow
            label={t('invoices.payment.withheld')}
            value={formatCurrency(Big(amount).minus(amount_received))}
          />
        )}
        <ListRow
          title={t('invoices.openContract')}
          onPress={() => navigation.navigate('ContractDetail', { id: invoice.contract_id })}
        />
      </ListCard>
      {invoice.description !== '' && (
        <Card>
          <AppText>{invoice.description}</AppText>
        </Card>
      )}
    </>
  );
}
