import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useEntryEditorActions } from '../../hooks/timesheets/useEntryEditorActions';
import { useDeleteTimeEntry } from '../../hooks/timesheets/useTimeEntries';
import { useFeedback } from '../feedback/FeedbackContext';
import { MenuButton } from '../layout/MenuButton';

type Props = { entry: Schemas['TimeEntry'] };

export function EntryMenu({ entry }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm, runAction } = useFeedback();
  const { editAction, repeatAction } = useEntryEditorActions(entry);
  const deleteMutation = useDeleteTimeEntry(entry.id);
  const isEditable = entry.status !== 'approved';

  async function deleteEntry(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('timesheets.delete.title'),
      message: t('timesheets.delete.message'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed && (await runAction(deleteMutation.mutateAsync, t('timesheets.delete.done'))))
      navigation.goBack();
  }

  return (
    <MenuButton
      title={t('timesheets.entry')}
      actions={[
        isEditable && editAction,
        repeatAction,
        isEditable && {
          label: t('common.delete'),
          icon: Trash,
          destructive: true,
          onPress: deleteEntry,
        },
      ]}
    />
  );
}
