import LockOpen from 'lucide-react-native/icons/lock-open';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useMe, useRole } from '../../hooks/session/useMe';
import { useEntryEditorActions } from '../../hooks/timesheets/useEntryEditorActions';
import { useChangeEntryStatus } from '../../hooks/timesheets/useTimeEntries';
import { useIsOnline } from '../../hooks/useIsOnline';
import { canReviewEntry } from '../../utils/entrySelection';
import { useFeedback } from '../feedback/FeedbackContext';
import { OfflineHint } from '../feedback/OfflineHint';
import { Button } from '../ui/Button';
import { Row } from '../ui/Stack';
import { ReviewButtons } from './ReviewButtons';

type Props = { entry: Schemas['TimeEntry'] };

/** The main action for the entry's status and the member's role. */
export function EntryFooter({ entry }: Props) {
  const { t } = useTranslation();
  const me = useMe();
  const { isAdmin } = useRole();
  const isOnline = useIsOnline();
  const { confirm, runAction } = useFeedback();
  const { editAction, repeatAction } = useEntryEditorActions(entry);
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
