import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import type { QueryState } from './QueryView';
import { SkeletonList } from './SkeletonList';

type Props = { title: string; query: QueryState<unknown> };

/** The loading, offline or error state of one card among others. */
export function CardFallback({ title, query }: Props) {
  const { t } = useTranslation();
  const isOffline = query.fetchStatus === 'paused';
  if (!isOffline && (!query.error || query.fetchStatus === 'fetching'))
    return <SkeletonList rowCount={2} />;
  return (
    <ListCard>
      <ListRow
        leading={
          <IconBadge
            icon={isOffline ? WifiOff : CloudOff}
            tone={isOffline ? 'warning' : 'danger'}
          />
        }
        title={title}
        subtitle={isOffline ? t('common.states.offline.title') : t('common.states.failed.title')}
        trailing={
          !isOffline && (
            <IconButton icon={RotateCw} label={t('common.retry')} onPress={() => query.refetch()} />
          )
        }
      />
    </ListCard>
  );
}
