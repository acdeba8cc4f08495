import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useRole } from '../../hooks/session/useMe';
import { useTimeEntrySummary } from '../../hooks/timesheets/useTimeEntries';
import type { TimeEntryFilters } from '../../navigation/types';
import { appendCount } from '../../utils/appendCount';
import { InvoiceFilterChip } from '../invoices/InvoiceFilterChip';
import { ContractPicker } from '../pickers/ContractPicker';
import { MemberPicker } from '../pickers/MemberPicker';
import { OrderPicker } from '../pickers/OrderPicker';
import { PeriodPicker } from '../pickers/PeriodPicker';
import { Picker } from '../pickers/Picker';
import { ChipRow } from '../ui/Chip';

type Props = { filters: TimeEntryFilters; onChange: (changes: TimeEntryFilters) => void };

const STATUSES: Schemas['EntryStatus'][] = ['pending', 'approved', 'rejected'];

export function EntryFilterChips({ filters, onChange }: Props) {
  const { t } = useTranslation();
  const { isManager } = useRole();
  const pendingCount = useTimeEntrySummary({ ...filters, status: 'pending' }).data?.pending.count;
  const { date_from, date_to } = filters;

  const statusOptions = STATUSES.map((status) => ({
    id: status,
    title: appendCount(t(`timesheets.filters.${status}`), status === 'pending' ? pendingCount : 0),
  }));
  return (
    <ChipRow>
      {filters.invoice_id && (
        <InvoiceFilterChip
          invoiceId={filters.invoice_id}
          onClear={() => onChange({ invoice_id: undefined })}
        />
      )}
      <Picker
        variant="chip"
        label={t('timesheets.filters.status')}
        options={statusOptions}
        value={filters.status}
        onChange={(id) => onChange({ status: STATUSES.find((status) => status === id) })}
      />
      {filters.order_id && (
        <OrderPicker
          variant="chip"
          value={filters.order_id}
          onChange={(id) => onChange({ order_id: id ?? undefined })}
        />
      )}
      {isManager && (
        <MemberPicker
          variant="chip"
          value={filters.member_id}
          onChange={(id) => onChange({ member_id: id ?? undefined })}
        />
      )}
      <PeriodPicker
        value={date_from && date_to ? { date_from, date_to } : null}
        onChange={onChange}
        onClear={() => onChange({ date_from: undefined, date_to: undefined })}
      />
      <ContractPicker
        variant="chip"
        value={filters.contract_id}
        onChange={(id) => onChange({ contract_id: id ?? undefined })}
      />
    </ChipRow>
  );
}
