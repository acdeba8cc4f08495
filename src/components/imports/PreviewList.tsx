import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useToday } from '../../hooks/session/useMe';
import { describeImportEntry } from '../../utils/imports';
import { formatCurrency } from '../../utils/numbers';
import { joinDetails } from '../../utils/text';
import { StateView } from '../feedback/StateView';
import { GroupedList } from '../layout/GroupedList';
import { Chip, ChipRow } from '../ui/Chip';
import { ImportCounts } from './ImportCounts';
import { SpreadsheetRow } from './SpreadsheetRow';

type Props = { preview: Schemas['ImportPreview']; fileCard: ReactNode; optionsCard: ReactNode };

const FILTERS = ['all', 'error', 'valid', 'duplicate'] as const;

export function PreviewList({ preview, fileCard, optionsCard }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const rows = useMemo(
    () => preview.rows.filter((row) => filter === 'all' || row.status === filter),
    [preview.rows, filter],
  );

  const header = (
    <>
      {fileCard}
      <ImportCounts
        validLabel={t('imports.filters.valid')}
        validCount={preview.valid_count}
        errorCount={preview.error_count}
        duplicateCount={preview.duplicate_count}
      />
      {optionsCard}
      <ChipRow>
        {FILTERS.map((value) => (
          <Chip
            key={value}
            label={t(`imports.filters.${value}`)}
            selected={value === filter}
            onPress={() => setFilter(value)}
          />
        ))}
      </ChipRow>
    </>
  );
  return (
    <GroupedList
      header={header}
      items={rows}
      getItemKey={(row) => String(row.row_number)}
      renderRow={({ row_number, status, entry, errors }) => (
        <SpreadsheetRow
          rowNumber={row_number}
          status={status}
          title={entry.member_name ?? entry.email}
          details={describeImportEntry(entry, today)}
          caption={
            status === 'duplicate'
              ? t('imports.preview.duplicate')
              : joinDetails(entry.value && formatCurrency(entry.value), entry.contract_name)
          }
          errors={errors.map((error) => error.message)}
        />
      )}
      ListEmptyComponent={
        <StateView
          icon={SearchX}
          tone="neutral"
          title={t('imports.preview.noMatch.title')}
          message={t('imports.preview.noMatch.message')}
          action={{ label: t('common.clearFilters'), onPress: () => setFilter('all') }}
        />
      }
    />
  );
}
