import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';
import { errorReply } from '@naranhi/server/components/errorReply';
import type { LanguageModel } from '@naranhi/server/lib/ports/languageModel';
import { createServer, type ServerParts } from '@naranhi/server/server';
import { createAnswerer } from '@naranhi/server/services/answerer';
import express, { type RequestHandler } from 'express';
import { pino } from 'pino';
import { faultyAnswerer, faultyNetwork, faultyQuota, switchRoutes, type Faults } from './faults';

export type Stores = Pick<ServerParts, 'catalog' | 'policies' | 'quota'>;

/** All requests come from one address here, so a switch stands in for the rate limit. */
const NO_LIMITS = { perMinute: 1e9, questionsPerMinute: 1e9, trustedProxies: [] };

interface FrontOptions {
  stores: Stores;
  /** Serves the app's browser build. */
  site: RequestHandler;
  model?: LanguageModel | null;
  faults?: Faults;
  logLevel?: 'warn' | 'silent';
  host?: string;
  port?: number;
}

export interface Front {
  url: string;
  stop(): Promise<void>;
}

/** The real API under /api and the app beside it: one origin, because the API allows no other. */
export async function startFront(options: FrontOptions): Promise<Front> {
  const { stores, site, model = null, faults = {}, host = '127.0.0.1', port = 0 } = options;
  const switches = { faults };
  const logger = pino({ level: options.logLevel ?? 'silent', base: null });
  const api = createServer({
    ...stores,
    quota: faultyQuota(stores.quota, switches),
    answerer: faultyAnswerer(createAnswerer({ policies: stores.policies, model }), switches),
    logger,
    limits: NO_LIMITS,
  });
  const app = express()
    .use('/api', faultyNetwork(switches), errorReply(logger), api.app)
    .use('/dev/faults', switchRoutes(switches))
    .use(site);

  // closeAllConnections() would miss the websockets of an open tab.
  const sockets = new Set<Socket>();
  const server = createHttpServer({ keepAliveTimeout: 0 }, app).on('connection', (socket) => {
    sockets.add(socket.once('close', () => sockets.delete(socket)));
  });
  await api.start();
  await once(server.listen(port, host), 'listening');

  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    async stop() {
      const closed = once(server.close(), 'close');
      for (const socket of sockets) socket.destroy();
      await Promise.all([closed, api.stop()]);
    },
  };
}
