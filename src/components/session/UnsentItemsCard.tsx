import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';

import { useMemberQueueItems } from '../../offline/useQueue';
import { ListCard } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';
import { ListRow } from '../ui/ListRow';

type Props = { memberId: string };

export function UnsentItemsCard({ memberId }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useMemberQueueItems(memberId).length;
  if (count === 0) return null;
  return (
    <ListCard>
      <ListRow
        leading={<IconBadge icon={CloudUpload} tone="warning" />}
        title={t('session.unsent.count', { count })}
        subtitle={t('session.unsent.open')}
        onPress={() => navigation.navigate('UnsentItems', { memberId })}
      />
    </ListCard>
  );
}
