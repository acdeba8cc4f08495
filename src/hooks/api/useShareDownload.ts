import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { PathFor, RequestOptions } from '../../api/types';
import { useFeedback } from '../../components/feedback/FeedbackContext';
import { useRuntime } from '../../runtime';

type Download<P extends PathFor<'get'>> = RequestOptions<'get', P> & { fileName: string };

/** Downloads the file that `path` serves and opens the share sheet. */
export function useShareDownload<P extends PathFor<'get'>>(
  path: P,
): UseMutationResult<void, Error, Download<P>> {
  const { api, services } = useRuntime();
  const { showToast } = useFeedback();
  const { t } = useTranslation();
  return useMutation<void, Error, Download<P>>({
    mutationFn: ({ fileName, id, query }) =>
      services.files.shareDownload({ ...api.describeRequest(path, { id, query }), fileName }),
    onError: () => showToast(t('common.errors.download'), 'danger'),
  });
}
