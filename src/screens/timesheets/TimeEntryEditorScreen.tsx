import { useTranslation } from 'react-i18next';

import { RecordLoader } from '../../components/layout/RecordLoader';
import { TimeEntryForm } from '../../components/timesheets/TimeEntryForm';
import { useTimeEntry } from '../../hooks/timesheets/useTimeEntries';
import type { ScreenProps } from '../../navigation/types';
import { buildEditPrefill } from '../../utils/timeEntryForm';

type Props = ScreenProps<'TimeEntryEditor'>;

export function TimeEntryEditorScreen({ route }: Props) {
  const { id, prefill = {} } = route.params ?? {};
  return id ? <StoredEntryEditor id={id} /> : <TimeEntryForm prefill={prefill} />;
}

function StoredEntryEditor({ id }: { id: string }) {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('timesheets.edit')} query={useTimeEntry(id)}>
      {(entry) => <TimeEntryForm entry={entry} prefill={buildEditPrefill(entry)} />}
    </RecordLoader>
  );
}
