import type { UseQueryResult } from '@tanstack/react-query';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { QueryFallback } from '../feedback/QueryView';
import { StateView } from '../feedback/StateView';
import { GroupedList, type GroupedListProps } from '../layout/GroupedList';
import { ScrollBody } from '../layout/ScrollBody';

type Content<Row> = Pick<
  GroupedListProps<Row>,
  'items' | 'getItemKey' | 'renderRow' | 'grouping'
> & { headline: ReactElement; chart: ReactElement };

type Props<Report, Row> = {
  query: UseQueryResult<Report>;
  describe: (report: Report) => Content<Row>;
};

/** A report's headline and chart over its virtualized rows, with every state. */
export function ReportList<Report, Row>({ query, describe }: Props<Report, Row>) {
  const { t } = useTranslation();
  const refreshProps = usePullToRefresh();
  if (query.data === undefined || query.error?.isRefusal) {
    return (
      <ScrollBody>
        <QueryFallback query={query} />
      </ScrollBody>
    );
  }
  const { headline, chart, ...listProps } = describe(query.data);
  return (
    <GroupedList
      header={
        <>
          {headline}
          {listProps.items.length > 0 && chart}
        </>
      }
      ListEmptyComponent={
        <StateView
          icon={ChartColumn}
          tone="neutral"
          title={t('reports.empty.title')}
          message={t('reports.empty.message')}
        />
      }
      {...refreshProps}
      {...listProps}
    />
  );
}
