import { useTranslation } from 'react-i18next';

import { ImportFooter } from '../../components/imports/ImportFooter';
import { ImportSummary } from '../../components/imports/ImportSummary';
import { RejectedRowsButton } from '../../components/imports/RejectedRowsButton';
import { SpreadsheetRow } from '../../components/imports/SpreadsheetRow';
import { GroupedList } from '../../components/layout/GroupedList';
import { RecordLoader } from '../../components/layout/RecordLoader';
import { Screen } from '../../components/layout/Screen';
import { useImport } from '../../hooks/imports/useImports';
import type { ScreenProps } from '../../navigation/types';

type Props = ScreenProps<'ImportDetail'>;

export function ImportDetailScreen({ route }: Props) {
  const { t } = useTranslation();
  const query = useImport(route.params.id);
  return (
    <RecordLoader title={t('imports.detail.title')} query={query}>
      {(record) => (
        <Screen
          title={t('imports.detail.title')}
          footer={
            record.imported_count > 0 && !record.undone_at && <ImportFooter record={record} />
          }
        >
          <GroupedList
            header={
              <>
                <ImportSummary record={record} />
                {record.error_count > 0 && <RejectedRowsButton record={record} />}
              </>
            }
            items={record.rejected_rows}
            getItemKey={(row) => String(row.row_number)}
            renderRow={(row) => (
              <SpreadsheetRow
                rowNumber={row.row_number}
                status="error"
                title={row.email}
                errors={row.messages}
              />
            )}
          />
        </Screen>
      )}
    </RecordLoader>
  );
}
