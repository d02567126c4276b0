import type { Meta } from '@naranhi/core/lib/contract/meta';
import { useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from './context';

const queryKey = ['meta'];

/** The tabs stay mounted for days, so mounting alone would not refetch it. */
export function refreshMeta(queryClient: QueryClient): void {
  void queryClient.refetchQueries({ queryKey, stale: true }, { cancelRefetch: false });
}

/** The catalog's insurers, sources and dates. */
export function useMeta(): UseQueryResult<Meta> {
  const { api } = useServices();
  return useQuery({ queryKey, queryFn: ({ signal }) => api.getMeta(signal) });
}
