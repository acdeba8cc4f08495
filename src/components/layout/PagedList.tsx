import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PagedQuery } from '../../hooks/api/usePagedQuery';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { Notice } from '../feedback/Notice';
import { QueryFallback } from '../feedback/QueryView';
import { SkeletonList } from '../feedback/SkeletonList';
import { StateView, type StateViewProps } from '../feedback/StateView';
import { Button } from '../ui/Button';
import { GroupedList, type GroupedListProps } from './GroupedList';

type Props<Item> = Pick<GroupedListProps<Item>, 'renderRow' | 'grouping' | 'header'> & {
  query: PagedQuery<Item>;
  empty: StateViewProps;
  /** Pass it while a filter or a search is active, to show "no match" instead of `empty`. */
  onClearFilters?: () => void;
};

const NO_ITEMS: never[] = [];

/** A list route with paging, pull to refresh and every state. */
export function PagedList<Item extends { id: string }>({
  query,
  empty,
  onClearFilters,
  header,
  ...listProps
}: Props<Item>) {
  const { t } = useTranslation();
  const refreshProps = usePullToRefresh();
  const items = query.error?.isRefusal ? undefined : query.data;

  function renderEmptyState(): ReactElement {
    if (items === undefined) return <QueryFallback query={query} />;
    if (!onClearFilters) return <StateView {...empty} />;
    return (
      <StateView
        icon={SearchX}
        tone="neutral"
        title={t('common.states.noMatch.title')}
        message={t('common.states.noMatch.message')}
        action={{ label: t('common.clearFilters'), onPress: onClearFilters }}
      />
    );
  }

  function renderHeader(): ReactElement | null | undefined {
    if (!items || !query.isRefetchError) return header;
    return (
      <>
        {header}
        <Notice tone="warning" message={t('common.errors.staleList')} />
      </>
    );
  }

  function renderFooter(): ReactElement | null {
    if (query.isFetchingNextPage) return <SkeletonList rowCount={1} />;
    if (!items || !query.isFetchNextPageError) return null;
    return <Button label={t('common.retry')} variant="secondary" onPress={fetchNextPage} />;
  }

  function fetchNextPage(): void {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <GroupedList
      items={items ?? NO_ITEMS}
      getItemKey={(item) => item.id}
      header={renderHeader()}
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={renderFooter()}
      onEndReached={fetchNextPage}
      {...refreshProps}
      {...listProps}
    />
  );
}
