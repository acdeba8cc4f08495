import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useInvoices } from '../../hooks/invoices/useInvoices';
import { useIsOnline } from '../../hooks/useIsOnline';
import { OfflineHint } from '../feedback/OfflineHint';
import { PagedList } from '../layout/PagedList';
import { Chip, ChipRow } from '../ui/Chip';
import { Fab } from '../ui/Fab';
import { InvoiceRow } from './InvoiceRow';
import { InvoiceTotals } from './InvoiceTotals';

/** Without `contractId`, lists the whole company's invoices under their totals. */
type Props = { contractId?: string };

const STATUSES = [undefined, 'issued', 'overdue', 'draft', 'paid', 'cancelled'] as const;

export function InvoiceList({ contractId }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [status, setStatus] = useState<Schemas['InvoiceStatus']>();
  const query = useInvoices({ status, contract_id: contractId });
  const hasRows = Boolean(query.data?.length);
  const createAction = {
    label: t('invoices.create'),
    onPress: () => navigation.navigate('InvoiceEditor', { contract_id: contractId }),
  };
  const header = (
    <>
      {!contractId && <InvoiceTotals />}
      <ChipRow>
        {STATUSES.map((value) => (
          <Chip
            key={value ?? 'all'}
            label={t(`invoices.filters.${value ?? 'all'}`)}
            selected={value === status}
            onPress={() => setStatus(value)}
          />
        ))}
      </ChipRow>
      {hasRows && <OfflineHint />}
    </>
  );
  return (
    <>
      <PagedList
        query={query}
        header={header}
        renderRow={(invoice) => <InvoiceRow invoice={invoice} />}
        empty={{
          icon: ReceiptText,
          title: t('invoices.empty.title'),
          message: t('invoices.empty.message'),
          action: { ...createAction, icon: Plus },
        }}
        onClearFilters={status && (() => setStatus(undefined))}
      />
      {hasRows && <Fab {...createAction} disabled={!isOnline} />}
    </>
  );
}
