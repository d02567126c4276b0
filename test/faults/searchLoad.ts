import { setTimeout as sleep } from 'node:timers/promises';
import { SEARCH } from '../support/site';

const MOST_REQUESTS = 5000;

/** Keeps four clients searching each server. The function returned stops them and sums up the distinct replies. */
export function keepSearching(servers) {
  const replies = [];
  let running = true;
  const clients = servers.flatMap((server) =>
    Array.from({ length: 4 }, async () => {
      for (let sent = 0; running && sent < MOST_REQUESTS; sent++) {
        const { status, body } = await server
          .get(`${SEARCH}&limit=100`)
          .catch(() => ({ status: 0 }));
        const premiums = new Set(body?.items?.map((item) => item.monthlyPremiumKrw));
        replies.push(`${status}: ${body?.count} at ${[...premiums]}`);
        await sleep(10);
      }
    }),
  );
  return async () => {
    running = false;
    await Promise.all(clients);
    return [...new Set(replies)];
  };
}
