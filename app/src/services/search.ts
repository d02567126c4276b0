import type {
  HiddenCounts,
  SearchItem,
  SearchPage,
  SearchQuery,
} from '@naranhi/core/lib/contract/products';
import { skipToken, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { failureKind, type FailureKind } from '../lib/ports/api';
import { useDebounced } from '../utils/useDebounced';
import { useOnline } from './connectivity';
import { useServices } from './context';

const TYPING_PAUSE_MS = 200;

function firstPageKey(query: SearchQuery | null): unknown[] {
  return ['search', 'firstPage', query];
}

/**
 * How many products match, or undefined until that is known for this very query. It fetches the
 * whole first page, so that Results opens with its rows already there.
 */
export function useMatchCount(query: SearchQuery | null): number | undefined {
  const { api } = useServices();
  const online = useOnline();
  const signature = JSON.stringify(query);
  const settled = useDebounced(signature, TYPING_PAUSE_MS) === signature;
  const { data } = useQuery({
    queryKey: firstPageKey(query),
    queryFn: query ? ({ signal }) => api.searchProducts(query, signal) : skipToken,
    enabled: online && settled,
  });
  return online ? data?.count : undefined;
}

export interface Results {
  /** Undefined until the first page is in. */
  count: number | undefined;
  hidden: HiddenCounts | undefined;
  items: SearchItem[];
  hasMore: boolean;
  failure: FailureKind | null;
  loadMore(): void;
  retry(): void;
}

/** A product that an import changed between two pages can be on both. */
function uniqueItems(pages: readonly SearchPage[]): SearchItem[] {
  const items = pages.flatMap((page) => page.items);
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

export function useResults(query: SearchQuery): Results {
  const { api, queryClient } = useServices();
  const online = useOnline();
  const counted = queryClient.getQueryState<SearchPage>(firstPageKey(query));
  const { data, error, isFetching, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: ['search', 'pages', query],
    queryFn: ({ pageParam, signal }) => api.searchProducts({ ...query, cursor: pageParam }, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    initialData: counted?.data && { pages: [counted.data], pageParams: [undefined] },
    initialDataUpdatedAt: counted?.dataUpdatedAt,
    enabled: online,
    // Refreshing a long list would fetch every one of its pages again.
    staleTime: ({ state }) => ((state.data?.pages.length ?? 0) > 1 ? Infinity : 60_000),
    gcTime: 0,
  });

  // The list reports its end many times and at odd moments, so the wish for a page is recorded by
  // its cursor and granted once, when nothing else is in flight.
  const nextCursor = data?.pages.at(-1)?.nextCursor ?? null;
  const [wanted, setWanted] = useState<string | null>(null);
  const due = online && !isFetching && !error && nextCursor !== null && wanted === nextCursor;
  useEffect(() => {
    if (due) void fetchNextPage({ cancelRefetch: false });
  }, [due, nextCursor, fetchNextPage]);

  return {
    count: data?.pages[0]?.count,
    hidden: data?.pages[0]?.hidden,
    items: useMemo(() => uniqueItems(data?.pages ?? []), [data]),
    hasMore: nextCursor !== null,
    failure: error && !isFetching ? failureKind(error) : null,
    loadMore: () => setWanted(nextCursor),
    retry: () => void (nextCursor === null ? refetch() : fetchNextPage()),
  };
}
