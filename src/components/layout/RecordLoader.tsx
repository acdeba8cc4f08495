import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { QueryFallback } from '../feedback/QueryView';
import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';

type Props<Data> = {
  title: string;
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
};

/** Renders the screen that `children` builds from a record, or a whole screen for its state. */
export function RecordLoader<Data>({ title, query, children }: Props<Data>) {
  if (query.data !== undefined && !query.error?.isRefusal) return children(query.data);
  return (
    <Screen title={title}>
      <ScrollBody>
        <QueryFallback query={query} />
      </ScrollBody>
    </Screen>
  );
}
