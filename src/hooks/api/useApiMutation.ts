import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { ApiClient } from '../../api/client';
import type { ApiError } from '../../api/errors';
import { invalidateEntities } from '../../api/queryClient';
import type { Entity } from '../../api/types';
import { useRuntime } from '../../runtime';

/** A write that refreshes the queries of `entities`, also after a failure, which may mean stale data. */
export function useApiMutation<Result, Variables = void>(
  entities: readonly Entity[],
  send: (api: ApiClient, variables: Variables) => Promise<Result>,
): UseMutationResult<Result, ApiError, Variables> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (variables: Variables) => send(api, variables),
    onSettled: () => void invalidateEntities(queryClient, entities),
  });
}
