import { useNavigation, usePreventRemove } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileX from 'lucide-react-native/icons/file-x';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';

import type { ImportUpload } from '../../hooks/imports/useImportUpload';
import { useIsOnline } from '../../hooks/useIsOnline';
import { buildCountOptions, formatFileSize } from '../../utils/imports';
import { formatCurrency, formatDuration } from '../../utils/numbers';
import { joinDetails } from '../../utils/text';
import { Notice } from '../feedback/Notice';
import { OfflineHint } from '../feedback/OfflineHint';
import { SkeletonList } from '../feedback/SkeletonList';
import { StateView } from '../feedback/StateView';
import { Screen } from '../layout/Screen';
import { ScrollBody } from '../layout/ScrollBody';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';
import { LinkButton } from '../ui/LinkButton';
import { ListRow } from '../ui/ListRow';
import { PreviewList } from './PreviewList';
import { ReadingNotes } from './ReadingNotes';
import { TemplateRow } from './TemplateRow';

type Props = { upload: ImportUpload; selection: NonNullable<ImportUpload['selection']> };

/** Takes the place of the import history while a file is picked. Back returns to the history. */
export function ImportPreview({ upload, selection }: Props) {
  const { t } = useTranslation();
  const { data: preview, error } = upload.preview;
  const { file, options } = selection;
  usePreventRemove(true, upload.clearFile);

  const fileCard = <FileCard upload={upload} selection={selection} />;
  if (preview) {
    const notes = (
      <ReadingNotes preview={preview} onChange={(next) => upload.previewFile(file, next)} />
    );
    return (
      <Screen
        title={t('imports.title')}
        footer={<ImportAction upload={upload} selection={selection} />}
      >
        <PreviewList preview={preview} fileCard={fileCard} notes={notes} />
      </Screen>
    );
  }
  return (
    <Screen title={t('imports.title')}>
      <ScrollBody refreshable={false}>
        {fileCard}
        {!error && <SkeletonList rowCount={6} />}
        {error?.isRefusal && (
          <>
            <StateView
              icon={FileX}
              tone="danger"
              title={t('imports.preview.refused')}
              message={error.fields.file?.[0] ?? error.message}
              action={{ label: t('imports.pickAnother'), onPress: upload.pickFile }}
            />
            <ListCard>
              <TemplateRow />
            </ListCard>
          </>
        )}
        {error && !error.isRefusal && (
          <StateView
            icon={CloudOff}
            tone="danger"
            title={t('imports.preview.failed')}
            message={error.message}
            action={{
              label: t('common.retry'),
              icon: RotateCw,
              onPress: () => upload.previewFile(file, options),
            }}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}

function FileCard({ upload, selection: { file } }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const rowCount = upload.preview.data?.rows.length;
  return (
    <ListCard>
      <ListRow
        leading={<IconBadge icon={FileSpreadsheet} tone="success" />}
        title={file.name}
        subtitle={joinDetails(
          rowCount !== undefined && t('imports.rowCount', buildCountOptions(rowCount)),
          formatFileSize(file.size),
        )}
        trailing={
          <LinkButton
            label={t('imports.changeFile')}
            disabled={!isOnline || upload.submission.isPending}
            onPress={upload.pickFile}
          />
        }
      />
    </ListCard>
  );
}

function ImportAction({ upload, selection }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { submission } = upload;
  const preview = upload.preview.data;
  if (!preview) return null;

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
