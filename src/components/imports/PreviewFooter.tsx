import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import type { FileSelection, ImportUpload } from '../../hooks/imports/useImportUpload';
import { useIsOnline } from '../../hooks/useIsOnline';
import { buildCountOptions } from '../../utils/imports';
import { formatCurrency, formatDuration } from '../../utils/numbers';
import { Notice } from '../feedback/Notice';
import { OfflineHint } from '../feedback/OfflineHint';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

type Props = { preview: Schemas['ImportPreview']; upload: ImportUpload; selection: FileSelection };

export function PreviewFooter({ preview, upload, selection }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { submission } = upload;

  function submitFile(): void {
    submission.mutate(selection, {
      onSuccess: ({ id }) => {
        navigation.navigate('ImportDetail', { id });
        upload.clearFile();
      },
    });
  }

  const hasValidRows = preview.valid_count > 0;
  // With only errors, the import is still what produces the file of rejected rows.
  const emptyLabel = t(`imports.preview.${preview.error_count > 0 ? 'saveErrors' : 'nothingNew'}`);
  const hint = hasValidRows
    ? t('imports.preview.outcome', {
        duration: formatDuration(preview.valid_minutes),
        value: formatCurrency(preview.valid_value),
      })
    : t('imports.preview.noOutcome');
  return (
    <>
      {submission.error && <Notice tone="danger" message={submission.error.message} />}
      <Button
        label={
          hasValidRows
            ? t('imports.preview.submit', buildCountOptions(preview.valid_count))
            : emptyLabel
        }
        variant={hasValidRows ? 'primary' : 'secondary'}
        loading={submission.isPending}
        disabled={!isOnline || (!hasValidRows && preview.error_count === 0)}
        onPress={submitFile}
      />
      {isOnline && (
        <AppText variant="secondary" align="center">
          {hint}
        </AppText>
      )}
      <OfflineHint />
    </>
  );
}
