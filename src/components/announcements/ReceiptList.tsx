import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useAnnouncementReceipts } from '../../hooks/announcements/useAnnouncements';
import { useTimeZone } from '../../hooks/session/useMe';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { formatInstant } from '../../utils/dateFormats';
import { QueryFallback } from '../feedback/QueryView';
import { GroupedList } from '../layout/GroupedList';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { ProgressBar } from '../ui/ProgressBar';
import { AnnouncementArticle } from './AnnouncementArticle';

type Props = { announcement: Schemas['Announcement'] };

/** The admin's view: the article over its recipients, with those who have not read it first. */
export function ReceiptList({ announcement }: Props) {
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  const refreshProps = usePullToRefresh();
  const query = useAnnouncementReceipts(announcement.id);
  const receipts = query.data ?? [];
  const readCount = announcement.read_count ?? 0;
  const total = announcement.recipient_count ?? 1;
  const summary = t('announcements.readBy', { readCount, total });
  return (
    <GroupedList
      items={[
        ...receipts.filter(({ read_at }) => read_at === null),
        ...receipts.filter(({ read_at }) => read_at !== null),
      ]}
      getItemKey={({ id }) => id}
      grouping={{
        getKey: ({ read_at }) => t(`announcements.receipts.${read_at ? 'read' : 'unread'}`),
        describe: (title, items) => ({ title, detail: String(items.length) }),
      }}
      header={
        <>
          <AnnouncementArticle announcement={announcement} />
          <Card>
            <AppText variant="heading">{summary}</AppText>
            <ProgressBar label={summary} percent={(100 * readCount) / total} color="success" />
          </Card>
        </>
      }
      renderRow={({ name, read_at }) => (
        <ListRow
          leading={<Avatar name={name} />}
          title={name}
          trailing={
            read_at && <AppText variant="secondary">{formatInstant(read_at, timeZone)}</AppText>
          }
        />
      )}
      ListEmptyComponent={<QueryFallback query={query} />}
      {...refreshProps}
    />
  );
}
