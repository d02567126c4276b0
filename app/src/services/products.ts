import type { ProductDetail } from '@naranhi/core/lib/catalog';
import { useQueries, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import { failureKind, type Api, type FailureKind } from '../lib/ports/api';
import type { FetchedProduct } from '../lib/storedProduct';
import { useOnline } from './connectivity';
import { useServices } from './context';
import type { ProductCache } from './productCache';

interface Query<T> {
  queryKey: string[];
  queryFn(context: { signal: AbortSignal }): Promise<T>;
}

export interface ProductsService {
  serverQuery(productId: string): Query<FetchedProduct>;
  copyQuery(productId: string): Query<FetchedProduct | null>;
  /** From the server, or else from the stored copy. */
  get(productId: string): Promise<FetchedProduct>;
}

export function createProducts(
  api: Api,
  cache: ProductCache,
  queryClient: QueryClient,
  onWriteFailure: () => void,
): ProductsService {
  const serverQuery: ProductsService['serverQuery'] = (productId) => ({
    queryKey: ['product', productId],
    async queryFn({ signal }) {
      const detail = await api.getProduct(productId, signal);
      const fetched = { detail, fetchedAt: new Date().toISOString() };
      // Deleting all data aborts the signal. The write is not awaited, so it cannot fail the read.
      if (!signal.aborted) cache.write(fetched).catch(onWriteFailure);
      return fetched;
    },
  });

  return {
    serverQuery,
    copyQuery: (productId) => ({
      queryKey: ['productCopy', productId],
      queryFn: () => cache.read(productId),
    }),
    async get(productId) {
      try {
        return await queryClient.fetchQuery(serverQuery(productId));
      } catch (error) {
        const copy = await cache.read(productId);
        if (!copy) throw error;
        return copy;
      }
    },
  };
}

export interface ProductState {
  /** The stored copy shows at once, and the server's replaces it. */
  detail: ProductDetail | undefined;
  fetchedAt: string | undefined;
  /** There is nothing to show yet, and no failure. */
  isLoading: boolean;
  /** `detail` is the server's latest reply. */
  isCurrent: boolean;
  /** `detail` is an earlier copy that could not be refreshed. */
  isCached: boolean;
  failure: FailureKind | null;
  retry(): void;
}

function toState(
  server: UseQueryResult<FetchedProduct>,
  copy: UseQueryResult<FetchedProduct | null> | undefined,
  online: boolean,
): ProductState {
  const shown = server.data ?? copy?.data;
  const serverFailure = server.isError && !server.isFetching ? failureKind(server.error) : null;
  const awaitingCopy = !shown && copy?.isPending;
  const problem = online ? serverFailure : 'unreachable';
  const failure = awaitingCopy ? null : problem;
  return {
    detail: shown?.detail,
    fetchedAt: shown?.fetchedAt,
    isLoading: !shown && !failure,
    isCurrent: online && server.isSuccess,
    isCached: Boolean(shown) && (!online || server.isError),
    failure,
    retry: () => void server.refetch(),
  };
}

export function useProducts(productIds: readonly string[]): ProductState[] {
  const { products } = useServices();
  const online = useOnline();
  const copies = useQueries({ queries: productIds.map(products.copyQuery) });
  const replies = useQueries({
    queries: productIds.map((id) => ({ ...products.serverQuery(id), enabled: online })),
  });
  return replies.map((reply, index) => toState(reply, copies[index], online));
}

export function useProduct(productId: string): ProductState {
  return useProducts([productId])[0]!;
}
