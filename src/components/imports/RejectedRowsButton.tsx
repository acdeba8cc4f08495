import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useShareDownload } from '../../hooks/api/useShareDownload';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Notice } from '../feedback/Notice';
import { Button } from '../ui/Button';

type Props = { record: Schemas['TimeEntryImportDetail'] };

export function RejectedRowsButton({ record }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const download = useShareDownload('/time-entries/imports/{id}/rejected-rows');
  if (record.rejected_rows.length === 0) return <Notice message={t('imports.rejected.purged')} />;
  return (
    <Button
      label={t('imports.rejected.share')}
      variant="secondary"
      icon={Share}
      loading={download.isPending}
      disabled={!isOnline}
      onPress={() =>
        download.mutate({ id: record.id, fileName: `${t('imports.rejected.fileName')}.csv` })
      }
    />
  );
}
