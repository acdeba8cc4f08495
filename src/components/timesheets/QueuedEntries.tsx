import { useTranslation } from 'react-i18next';

import type { QueueItem } from '../../offline/queueItem';
import type { EntryDraft } from '../../utils/timeEntryForm';
import { ListCard } from '../ui/Card';
import { SectionHeading } from '../ui/SectionHeading';
import { Column } from '../ui/Stack';
import { QueuedEntryRow } from './QueuedEntryRow';

type Props = { items: QueueItem<EntryDraft>[] };

/** The entries that only this phone holds so far. */
export function QueuedEntries({ items }: Props) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <SectionHeading title={t('timesheets.queue.title')} />
      <ListCard>
        {items.map((item) => (
          <QueuedEntryRow key={item.clientId} item={item} />
        ))}
      </ListCard>
    </Column>
  );
}
