import type { Meta } from '@naranhi/core/lib/contract/meta';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from './context';

/** The catalog's insurers, sources and dates. */
export function useMeta(): UseQueryResult<Meta> {
  const { api } = useServices();
  return useQuery({ queryKey: ['meta'], queryFn: ({ signal }) => api.getMeta(signal) });
}
