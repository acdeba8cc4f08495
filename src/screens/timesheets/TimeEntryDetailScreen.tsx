import { useTranslation } from 'react-i18next';

import { RecordLoader } from '../../components/layout/RecordLoader';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { EntryFooter } from '../../components/timesheets/EntryFooter';
import { EntryHistory } from '../../components/timesheets/EntryHistory';
import { EntryMenu } from '../../components/timesheets/EntryMenu';
import { EntryOverview } from '../../components/timesheets/EntryOverview';
import { useTimeEntry } from '../../hooks/timesheets/useTimeEntries';
import type { ScreenProps } from '../../navigation/types';

type Props = ScreenProps<'TimeEntryDetail'>;

export function TimeEntryDetailScreen({ route }: Props) {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('timesheets.entry')} query={useTimeEntry(route.params.id)}>
      {(entry) => (
        <Screen
          title={t('timesheets.entry')}
          actions={<EntryMenu entry={entry} />}
          footer={<EntryFooter entry={entry} />}
        >
          <ScrollBody>
            <EntryOverview entry={entry} />
            <EntryHistory entryId={entry.id} />
          </ScrollBody>
        </Screen>
      )}
    </RecordLoader>
  );
}
