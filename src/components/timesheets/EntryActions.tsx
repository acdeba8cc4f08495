import { useNavigation } from '@react-navigation/native';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useMe, useRole } from '../../hooks/session/useMe';
import { useChangeEntryStatus, useDeleteTimeEntry } from '../../hooks/timesheets/useTimeEntries';
import { useIsOnline } from '../../hooks/useIsOnline';
import { canReviewEntry } from '../../utils/entrySelection';
import { buildRepeatPrefill } from '../../utils/timeEntryForm';
import { useFeedback } from '../feedback/FeedbackContext';
import { OfflineHint } from '../feedback/OfflineHint';
import { MenuButton } from '../layout/MenuButton';
import { Button } from '../ui/Button';
import { Row } from '../ui/Stack';
import { ReviewButtons } from './ReviewButtons';

type Props = { entry: Schemas['TimeEntry'] };

function useEditorActions({ entry }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    editAction: {
      label: t('common.edit'),
      icon: Pencil,
      onPress: () => navigation.navigate('TimeEntryEditor', { id: entry.id }),
    },
    repeatAction: {
      label: t('timesheets.detail.repeat'),
      icon: Repeat,
      worksOffline: true,
      onPress: () => navigation.navigate('TimeEntryEditor', { prefill: buildRepeatPrefill(entry) }),
    },
  };
}

export function EntryMenu({ entry }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm, runAction } = useFeedback();
  const { editAction, repeatAction } = useEditorActions({ entry });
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

/** The main action for the entry's status and the member's role. */
export function EntryFooter({ entry }: Props) {
  const { t } = useTranslation();
  const me = useMe();
  const { isAdmin } = useRole();
  const isOnline = useIsOnline();
  const { confirm, runAction } = useFeedback();
  const { editAction, repeatAction } = useEditorActions({ entry });
  const changeStatus = useChangeEntryStatus(entry.id);
  const statusButtonProps = { loading: changeStatus.isPending, disabled: !isOnline, grow: true };

  async function reopenEntry(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('timesheets.reopen.title'),
      message: t('timesheets.reopen.message'),
      confirmLabel: t('timesheets.reopen.action'),
    });
    if (isConfirmed)
      await runAction(() => changeStatus.mutateAsync('reopen'), t('timesheets.reopen.done'));
  }

  async function resubmitEntry(): Promise<void> {
    await runAction(() => changeStatus.mutateAsync('resubmit'), t('timesheets.detail.resubmitted'));
  }

  if (canReviewEntry(me, entry)) return <ReviewButtons entries={[entry]} />;
  if (entry.status === 'approved' && (!isAdmin || entry.is_settled))
    return <Button {...repeatAction} variant="secondary" />;
  return (
    <>
      <Row>
        {entry.status === 'approved' && (
          <Button
            label={t('timesheets.reopen.action')}
            icon={LockOpen}
            variant="secondary"
            onPress={reopenEntry}
            {...statusButtonProps}
          />
        )}
        {entry.status === 'rejected' && (
          <Button
            label={t('timesheets.detail.resubmit')}
            variant="secondary"
            onPress={resubmitEntry}
            {...statusButtonProps}
          />
        )}
        {entry.status !== 'approved' && (
          <Button
            {...editAction}
            label={entry.status === 'rejected' ? t('timesheets.fix') : editAction.label}
            disabled={!isOnline}
            grow
          />
        )}
      </Row>
      <OfflineHint />
    </>
  );
}
