import type { QueryClient } from '@tanstack/react-query';
import { createStore, useStore, type StoreApi } from 'zustand';
import { ApiFailure, failureKind, type Api } from '../lib/ports/api';
import type { Plugins } from '../lib/ports/plugins';
import { useServices } from './context';

const PROBE_EVERY_MS = 3_000;

interface Connection {
  /** The system reports a network. */
  connected: boolean;
  /** The last call got through to our server. */
  reachable: boolean;
}

export interface ConnectivityService {
  store: StoreApi<Connection>;
  /** The API, with each call's outcome feeding the store. */
  api: Api;
  /** Watches the network and recovers from outages, until the returned function is called. */
  start(): () => void;
}

function isOnline({ connected, reachable }: Connection): boolean {
  return connected && reachable;
}

function observeApi(api: Api, report: (reachable: boolean) => void): Api {
  async function observe<T>(call: Promise<T>): Promise<T> {
    try {
      const reply = await call;
      report(true);
      return reply;
    } catch (error) {
      // A timeout or a cancelled call proves nothing either way.
      if (error instanceof ApiFailure && error.kind !== 'timeout') {
        report(error.kind !== 'unreachable');
      }
      throw error;
    }
  }
  return {
    searchProducts: (...args) => observe(api.searchProducts(...args)),
    getProduct: (...args) => observe(api.getProduct(...args)),
    getClauses: (...args) => observe(api.getClauses(...args)),
    getMeta: (...args) => observe(api.getMeta(...args)),
    ask: (...args) => observe(api.ask(...args)),
    getQuota: (...args) => observe(api.getQuota(...args)),
    checkHealth: () => observe(api.checkHealth()),
    policyUrl: (productId) => api.policyUrl(productId),
  };
}

export function createConnectivity(
  plugins: Pick<Plugins, 'api' | 'network'>,
  queryClient: QueryClient,
): ConnectivityService {
  const store = createStore<Connection>(() => ({ connected: true, reachable: true }));
  const api = observeApi(plugins.api, (reachable) => store.setState({ reachable }));
  let probing = false;

  async function probe(): Promise<void> {
    const { connected, reachable } = store.getState();
    if (probing || reachable || !connected) return;
    probing = true;
    await Promise.allSettled([api.checkHealth()]);
    probing = false;
  }

  function start(): () => void {
    let timer: ReturnType<typeof setInterval> | undefined;
    function probeWhileUnreachable(): void {
      clearInterval(timer);
      if (!store.getState().reachable) timer = setInterval(probe, PROBE_EVERY_MS);
    }

    probeWhileUnreachable();
    const stopReacting = store.subscribe((now, before) => {
      if (now.reachable !== before.reachable) probeWhileUnreachable();
      if (isOnline(now) && !isOnline(before)) {
        void queryClient.refetchQueries({
          type: 'active',
          predicate: (query) => failureKind(query.state.error) === 'unreachable',
        });
      }
    });
    const stopWatching = plugins.network.watch((connected) => {
      store.setState({ connected });
      void probe();
    });
    return () => {
      stopWatching();
      stopReacting();
      clearInterval(timer);
    };
  }

  return { store, api, start };
}

/** False without a network, and while the server cannot be reached. */
export function useOnline(): boolean {
  return useStore(useServices().connectivity.store, isOnline);
}
