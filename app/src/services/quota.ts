import type { Quota } from '@naranhi/core/lib/contract/qa';
import { useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useOnline } from './connectivity';
import { useServices } from './context';

const queryKey = ['quota'];
const AFTER_MIDNIGHT_MS = 1_000;
/** A phone whose clock runs fast reaches midnight before the server does, and has to ask again. */
const RECHECK_MS = 30_000;
/** A device clock that is weeks behind would otherwise overflow the timer, which then fires at once. */
const MAX_INTERVAL_MS = 24 * 60 * 60 * 1000;

function getRefetchInterval(quota: Quota | undefined): number | false {
  if (!quota) return false;
  const delayMs = Date.parse(quota.resetsAt) + AFTER_MIDNIGHT_MS - Date.now();
  // A question in flight holds quota that is refunded if it fails, so zero may be temporary.
  const maxDelayMs = quota.remaining === 0 ? RECHECK_MS : MAX_INTERVAL_MS;
  return delayMs > 0 ? Math.min(delayMs, maxDelayMs) : RECHECK_MS;
}

/** Takes the count that came with a reply, over any older reading still on its way. */
export async function setQuota(queryClient: QueryClient, quota: Quota): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, quota);
}

export function refreshQuota(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey });
}

/** Today's remaining questions, as the server counts them. */
export function useQuota(): UseQueryResult<Quota> {
  const { api, install, device, queryClient } = useServices();
  // Timers stop in the background, where midnight usually passes.
  useEffect(() => device.onForeground(() => refreshQuota(queryClient)), [device, queryClient]);
  return useQuery({
    queryKey,
    queryFn: async ({ signal }) => api.getQuota(await install.id(), signal),
    enabled: useOnline(),
    staleTime: 0,
    refetchInterval: (query) => getRefetchInterval(query.state.data),
  });
}
