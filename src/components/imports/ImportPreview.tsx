import { usePreventRemove } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileX from 'lucide-react-native/icons/file-x';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';

import type { FileSelection, ImportUpload } from '../../hooks/imports/useImportUpload';
import { useIsOnline } from '../../hooks/useIsOnline';
import { buildCountOptions, formatFileSize } from '../../utils/imports';
import { joinDetails } from '../../utils/text';
import { SkeletonList } from '../feedback/SkeletonList';
import { StateView } from '../feedback/StateView';
import { Screen } from '../layout/Screen';
import { ScrollBody } from '../layout/ScrollBody';
import { ListCard } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';
import { LinkButton } from '../ui/LinkButton';
import { ListRow } from '../ui/ListRow';
import { ParseOptionsCard } from './ParseOptionsCard';
import { PreviewFooter } from './PreviewFooter';
import { PreviewList } from './PreviewList';
import { TemplateRow } from './TemplateRow';

type Props = { upload: ImportUpload; selection: FileSelection };

/** Replaces the import history while a file is picked. Back returns to the history. */
export function ImportPreview({ upload, selection }: Props) {
  const { t } = useTranslation();
  const { data: preview, error } = upload.preview;
  const { file, options } = selection;
  usePreventRemove(true, upload.clearFile);

  const fileCard = <FileCard upload={upload} selection={selection} />;
  if (preview) {
    const optionsCard = (
      <ParseOptionsCard preview={preview} onChange={(next) => upload.previewFile(file, next)} />
    );
    return (
      <Screen
        title={t('imports.title')}
        footer={<PreviewFooter preview={preview} upload={upload} selection={selection} />}
      >
        <PreviewList preview={preview} fileCard={fileCard} optionsCard={optionsCard} />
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
