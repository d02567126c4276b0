import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

/** A loopback proxy to the test's database, which the test can cut and mend. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let state: 'up' | 'reset' | 'silent' = 'up';

  function forward(from: Socket, to: Socket) {
    sockets.add(from);
    from.on('data', (data) => state === 'up' && to.write(data));
    from.on('end', () => state === 'up' && to.end());
    from.on('error', () => from.destroy());
    from.on('close', () => {
      sockets.delete(from);
      to.destroy();
    });
  }

  const proxy = createServer({ allowHalfOpen: true }, (client) => {
    if (state === 'reset') return client.destroy();
    const database = connect(Number(target.port || 5432), target.hostname);
    forward(client, database);
    forward(database, client);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${proxy.address().port}`;

  /** `reset` closes every connection; `silent` leaves them open and loses what is sent. */
  function set(next: typeof state) {
    state = next;
    if (state === 'reset') for (const socket of sockets) socket.destroy();
  }

  return {
    url: url.href,
    set,
    stop() {
      set('reset');
      proxy.close();
    },
  };
}
