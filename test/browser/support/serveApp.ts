import { openServerStores } from '@naranhi/server/plugins/postgres/serverStores';
import { startFront } from '../../../dev/server/front';
import { exportedSite, metroSite } from '../../../dev/server/sites';

/** Serves `app`, an export's folder or a dev server's address, with the real API on a database. */
export async function serveApp(app: string, databaseUrl: string) {
  const stores = await openServerStores(databaseUrl);
  const site = app.startsWith('http://') ? metroSite(app) : exportedSite(app);
  const front = await startFront({ stores, site });
  return {
    url: front.url,
    async stop() {
      await front.stop();
      await stores.close();
    },
  };
}
