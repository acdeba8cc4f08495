import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';

import { useShareDownload } from '../../hooks/api/useShareDownload';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useFeedback } from '../feedback/FeedbackContext';
import { IconBadge } from '../ui/IconBadge';
import { ListRow } from '../ui/ListRow';

const FORMATS = [
  { format: 'xlsx', icon: FileSpreadsheet },
  { format: 'csv', icon: FileText },
] as const;

export function TemplateRow() {
  const { t } = useTranslation();
  const { showMenu } = useFeedback();
  const isOnline = useIsOnline();
  const download = useShareDownload('/time-entries/imports/template');

  function chooseFormat(): void {
    const actions = FORMATS.map(({ format, icon }) => ({
      label: t(`imports.template.${format}`),
      icon,
      onPress: () =>
        download.mutate({
          query: { format },
          fileName: `${t('imports.template.fileName')}.${format}`,
        }),
    }));
    showMenu(t('imports.template.title'), actions);
  }

  return (
    <ListRow
      leading={<IconBadge icon={Download} tone={isOnline ? 'brand' : 'neutral'} />}
      title={t('imports.template.title')}
      subtitle={isOnline ? t('imports.template.hint') : t('common.offline.disabled')}
      onPress={isOnline ? chooseFormat : undefined}
    />
  );
}
