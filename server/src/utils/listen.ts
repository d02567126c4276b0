import { once } from 'node:events';
import { createServer, type RequestListener, type ServerOptions } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';

const DRAIN_LIMIT_MS = 20_000;

export interface Listening {
  url: string;
  /** Takes no new request, and resolves once those in flight are answered. */
  close(): Promise<void>;
}

export async function listen(
  handler: RequestListener,
  { host, port }: { host: string; port: number },
  serverOptions: ServerOptions = {},
): Promise<Listening> {
  // The keep-alive outlasts a load balancer's usual 60 s, so that the balancer hangs up first.
  const server = createServer(
    { keepAliveTimeout: 65_000, requestTimeout: 30_000, ...serverOptions },
    handler,
  );
  const sockets = new Set<Socket>();
  server.on('connection', (socket) => {
    sockets.add(socket.on('close', () => sockets.delete(socket)));
  });
  await once(server.listen(port, host), 'listening');
  const address = server.address() as AddressInfo;

  return {
    url: `http://${host.includes(':') ? `[${host}]` : host}:${address.port}`,
    async close() {
      server.prependListener('request', (_, response) => response.setHeader('Connection', 'close'));
      // Node does not count a connection that has never sent anything as idle.
      for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
      const sweep = setInterval(() => server.closeIdleConnections(), 100);
      const limit = setTimeout(() => server.closeAllConnections(), DRAIN_LIMIT_MS);
      await once(server.close(), 'close');
      clearInterval(sweep);
      clearTimeout(limit);
    },
  };
}
