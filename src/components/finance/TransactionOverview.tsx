import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useToday } from '../../hooks/session/useMe';
import { formatFullDate } from '../../utils/dateFormats';
import {
  describePaymentStatus,
  describeTransaction,
  formatSignedAmount,
} from '../../utils/transactions';
import { Notice } from '../feedback/Notice';
import { AmountHeadline } from '../ui/AmountHeadline';
import { AppText } from '../ui/AppText';
import { ListCard } from '../ui/Card';
import { DetailRow } from '../ui/DetailRow';
import { HeroCard } from '../ui/HeroCard';
import { Column, Row } from '../ui/Stack';
import { StatusPill } from '../ui/StatusPill';

type Props = { transaction: Schemas['Transaction'] };

export function TransactionOverview({ transaction }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { category, contract_id, invoice_id, payout_id } = transaction;
  return (
    <>
      <HeroCard>
        <Row justify="space-between">
          <AppText variant="secondary">{t(`finance.types.${transaction.type}`)}</AppText>
          <StatusPill {...describePaymentStatus(transaction, today)} />
        </Row>
        <Column gap="xs">
          <AmountHeadline
            text={formatSignedAmount(transaction)}
            color={transaction.type === 'in' ? 'success' : 'textPrimary'}
          />
          <AppText variant="strong">{describeTransaction(transaction).title}</AppText>
        </Column>
      </HeroCard>
      <ListCard>
        <DetailRow
          label={
            transaction.paid || payout_id ? t('finance.fields.date') : t('finance.fields.dueDate')
          }
          value={formatFullDate(transaction.date)}
        />
        <DetailRow
          label={t('finance.fields.category')}
          value={category}
          onPress={() => navigation.navigate('Transactions', { category })}
        />
        {contract_id && (
          <DetailRow
            label={t('common.contract')}
            value={transaction.customer ?? ''}
            onPress={() => navigation.navigate('ContractDetail', { id: contract_id })}
          />
        )}
        {invoice_id && (
          <DetailRow
            label={t('invoices.invoice')}
            value={transaction.invoice_number ?? ''}
            onPress={() => navigation.navigate('InvoiceDetail', { id: invoice_id })}
          />
        )}
        {payout_id && (
          <DetailRow
            label={t('finance.payout')}
            value={transaction.payee_name ?? ''}
            onPress={() => navigation.navigate('PayoutDetail', { id: payout_id })}
          />
        )}
      </ListCard>
      {invoice_id && <Notice message={t('finance.linked.invoice')} />}
      {payout_id && <Notice message={t('finance.linked.payout')} />}
    </>
  );
}
