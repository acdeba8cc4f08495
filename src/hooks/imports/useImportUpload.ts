import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiClient } from '../../api/client';
import type { Schemas } from '../../api/types';
import { useFeedback } from '../../components/feedback/FeedbackContext';
import { useRuntime } from '../../runtime';
import type { PickedFile } from '../../services/files';
import { IMPORT_FILE_MAX_BYTES } from '../../utils/imports';
import { useApiMutation } from '../api/useApiMutation';

export type ParseOptions = { sheet?: string; date_order?: Schemas['DateOrder'] };
export type FileSelection = { file: PickedFile; options: ParseOptions; clientId: string };

function uploadFile<Body>(
  api: ApiClient,
  file: PickedFile,
  fields: Record<string, string | null | undefined>,
): Promise<Body> {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) if (value) body.append(name, value);
  file.appendTo(body, 'file');
  return api.request<Body>('post', '/time-entries/import', { body });
}

/** The picked file and its preview. A mutation holds the preview, which keeps it off the disk. */
export function useImportUpload() {
  const { t } = useTranslation();
  const { services } = useRuntime();
  const { showToast } = useFeedback();
  const [selection, setSelection] = useState<FileSelection | null>(null);
  const preview = useApiMutation([], (api, { file, options }: FileSelection) =>
    uploadFile<Schemas['ImportPreview']>(api, file, { ...options, dry_run: 'true' }),
  );
  const submission = useApiMutation(
    ['time_entry_import'],
    (api, { file, options, clientId }: FileSelection) =>
      uploadFile<Schemas['TimeEntryImport']>(api, file, {
        ...options,
        sheet: preview.data?.sheet,
        client_id: clientId,
      }),
  );

  function previewFile(file: PickedFile, options: ParseOptions): void {
    const nextSelection = { file, options, clientId: randomUUID() };
    setSelection(nextSelection);
    submission.reset();
    preview.mutate(nextSelection);
  }

  async function pickFile(): Promise<void> {
    try {
      const file = await services.files.pickDocument();
      if (file && file.size > IMPORT_FILE_MAX_BYTES) showToast(t('imports.tooLarge'), 'danger');
      else if (file) previewFile(file, {});
    } catch {
      showToast(t('imports.pickFailed'), 'danger');
    }
  }

  function clearFile(): void {
    setSelection(null);
    preview.reset();
  }

  return { selection, preview, submission, pickFile, previewFile, clearFile };
}

export type ImportUpload = ReturnType<typeof useImportUpload>;
