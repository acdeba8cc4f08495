import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileSearch from 'lucide-react-native/icons/file-search';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SkeletonList } from './SkeletonList';
import { StateView } from './StateView';

export type QueryState<Data> = Pick<UseQueryResult<Data>, 'data' | 'error' | 'fetchStatus'> & {
  refetch: () => unknown;
};

/** The loading, offline, not-found or error state of a query that has no data to show. */
export function QueryFallback({ query }: { query: QueryState<unknown> }) {
  const { t } = useTranslation();
  const { error, fetchStatus } = query;
  if (error?.status === 404) {
    return (
      <StateView
        icon={FileSearch}
        tone="neutral"
        title={t('common.states.notFound.title')}
        message={t('common.states.notFound.message')}
      />
    );
  }
  if (fetchStatus === 'paused') {
    return (
      <StateView
        icon={WifiOff}
        tone="warning"
        title={t('common.states.offline.title')}
        message={t('common.states.offline.message')}
      />
    );
  }
  if (!error || fetchStatus === 'fetching') return <SkeletonList />;
  const isTimeout = error.code === 'timeout';
  return (
    <StateView
      icon={CloudOff}
      tone="danger"
      title={isTimeout ? t('common.states.timeout.title') : t('common.states.failed.title')}
      message={isTimeout ? t('common.states.timeout.message') : error.message}
      action={{ label: t('common.retry'), icon: RotateCw, onPress: () => query.refetch() }}
    />
  );
}

type Props<Data> = { query: QueryState<Data>; children: (data: Data) => ReactNode };

/** Shows cached data even when a refetch failed, unless the server now refuses it. */
export function QueryView<Data>({ query, children }: Props<Data>) {
  if (query.data === undefined || query.error?.isRefusal) return <QueryFallback query={query} />;
  return children(query.data);
}
