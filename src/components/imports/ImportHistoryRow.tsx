import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useTimeZone } from '../../hooks/session/useMe';
import { formatInstant } from '../../utils/dateFormats';
import { buildCountOptions, describeImportState } from '../../utils/imports';
import { joinDetails } from '../../utils/text';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { StatusPill } from '../ui/StatusPill';

type Props = { record: Schemas['TimeEntryImport'] };

export function ImportHistoryRow({ record }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  return (
    <ListRow
      title={record.file_name}
      subtitle={joinDetails(formatInstant(record.created_at, timeZone), record.created_by_name)}
      trailing={<StatusPill {...describeImportState(record)} />}
      onPress={() => navigation.navigate('ImportDetail', { id: record.id })}
    >
      {record.status === 'done' && (
        <AppText variant="secondary">
          {joinDetails(
            t('imports.entryCount', buildCountOptions(record.imported_count)),
            record.error_count > 0 &&
              t('imports.errorCount', buildCountOptions(record.error_count)),
          )}
        </AppText>
      )}
    </ListRow>
  );
}
