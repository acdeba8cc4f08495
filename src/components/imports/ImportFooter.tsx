import { useNavigation } from '@react-navigation/native';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useUndoImport } from '../../hooks/imports/useImports';
import { useIsOnline } from '../../hooks/useIsOnline';
import { buildCountOptions } from '../../utils/imports';
import { useFeedback } from '../feedback/FeedbackContext';
import { Notice } from '../feedback/Notice';
import { OfflineHint } from '../feedback/OfflineHint';
import { Button } from '../ui/Button';
import { Row } from '../ui/Stack';

type Props = { record: Schemas['TimeEntryImportDetail'] };

/** The actions on the entries that an import created and that still exist. */
export function ImportFooter({ record }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { confirm, runAction } = useFeedback();
  const undo = useUndoImport(record.id);

  async function undoImport(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('imports.undo.title'),
      message: t('imports.undo.message', buildCountOptions(record.imported_count)),
      confirmLabel: t('imports.undo.confirm'),
      destructive: true,
    });
    if (isConfirmed) await runAction(() => undo.mutateAsync(), t('imports.undo.done'));
  }

  function openEntries(): void {
    navigation.navigate('TimeEntries', {
      date_from: record.date_from ?? undefined,
      date_to: record.date_to ?? undefined,
    });
  }

  return (
    <>
      {!record.can_undo && <Notice message={t('imports.undo.blocked')} />}
      <Row gap="sm">
        {record.can_undo && (
          <Button
            label={t('imports.undo.action')}
            variant="danger"
            icon={Undo2}
            loading={undo.isPending}
            disabled={!isOnline}
            onPress={undoImport}
          />
        )}
        <Button label={t('imports.detail.openEntries')} grow onPress={openEntries} />
      </Row>
      <OfflineHint />
    </>
  );
}
