import type { ClauseList } from '@naranhi/core/lib/contract/policy';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from './context';

/** The last list stays while the next loads, so each list carries the query that it answers. */
export function useClauses(
  productId: string,
  version: string,
  query: string,
): UseQueryResult<ClauseList & { query: string }> {
  const { api } = useServices();
  return useQuery({
    queryKey: ['clauses', productId, version, query],
    queryFn: async ({ signal }) => ({ ...(await api.getClauses(productId, query, signal)), query }),
    placeholderData: keepPreviousData,
  });
}
