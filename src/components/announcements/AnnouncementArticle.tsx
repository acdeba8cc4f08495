import type { Schemas } from '../../api/types';
import { useMarkAnnouncementRead } from '../../hooks/announcements/useAnnouncements';
import { useTimeZone } from '../../hooks/session/useMe';
import { formatInstant } from '../../utils/dateFormats';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Divider } from '../ui/Card';
import { HeroCard } from '../ui/HeroCard';
import { Column, Row } from '../ui/Stack';
import { AnnouncementBody } from './AnnouncementBody';

type Props = { announcement: Schemas['Announcement'] };

/** The full text. Showing it marks the announcement read. */
export function AnnouncementArticle({ announcement }: Props) {
  useMarkAnnouncementRead(announcement);
  return (
    <HeroCard>
      <AppText variant="figure" role="heading">
        {announcement.title}
      </AppText>
      <Row>
        <Avatar name={announcement.author_name} />
        <Column gap="none" grow>
          <AppText variant="strong">{announcement.author_name}</AppText>
          <AppText variant="secondary">
            {formatInstant(announcement.created_at, useTimeZone())}
          </AppText>
        </Column>
      </Row>
      <Divider />
      <AnnouncementBody text={announcement.body} />
    </HeroCard>
  );
}
