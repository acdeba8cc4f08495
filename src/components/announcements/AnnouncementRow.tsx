import { useNavigation } from '@react-navigation/native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../api/types';
import { SPACING } from '../../theme/tokens';
import { joinDetails } from '../../utils/text';
import { AppText } from '../ui/AppText';
import { IconBadge } from '../ui/IconBadge';
import { ListRow } from '../ui/ListRow';
import { Row } from '../ui/Stack';
import { StatusPill } from '../ui/StatusPill';

type Props = { announcement: Schemas['Announcement'] };

export const AnnouncementRow = memo(function AnnouncementRow({ announcement }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, title, body, author_name, read, read_count, recipient_count } = announcement;
  return (
    <ListRow
      leading={<IconBadge icon={Megaphone} tone={read ? 'neutral' : 'brand'} />}
      title={title}
      subtitle={body.replace(/\s+/g, ' ')}
      onPress={() => navigation.navigate('AnnouncementDetail', { id })}
    >
      <Row gap="sm" wrap style={styles.byline}>
        {!read && <StatusPill label={t('announcements.new')} tone="brand" />}
        <AppText variant="chip" color="textSecondary" numberOfLines={2}>
          {joinDetails(
            author_name,
            read_count !== null &&
              t('announcements.readBy', { readCount: read_count, total: recipient_count }),
          )}
        </AppText>
      </Row>
    </ListRow>
  );
});

const styles = StyleSheet.create({ byline: { marginTop: SPACING.xs } });
