import compression from 'compression';
import express, { type Express, type Router } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';
import { errorReply, noSuchRoute } from './errorReply';
import { limitRate } from './limitRate';
import { noStore } from './noStore';
import { requestLog } from './requestLog';

interface HttpAppOptions {
  logger: Logger;
  perMinute: number;
  trustedProxies: string[];
}

/** The middleware that stands around every route. */
export function createHttpApp(routers: Router[], options: HttpAppOptions): Express {
  const app = express();
  app.disable('x-powered-by');
  app.set('trust proxy', options.trustedProxies);
  // Nothing may be cached, so hashing each reply for an ETag would be wasted.
  app.set('etag', false);
  app.use(
    requestLog(options.logger),
    helmet(),
    noStore,
    limitRate(options.perMinute),
    compression(),
  );
  app.use(routers);
  app.use(noSuchRoute, errorReply(options.logger));
  return app;
}
