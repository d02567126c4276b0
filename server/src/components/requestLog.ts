import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route's pattern, never its URL: a query string holds a person's age and search text. */
export function requestLog(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const start = performance.now();
    response.on('finish', () => {
      const pattern = (request.route as { path: string } | undefined)?.path ?? '(no route)';
      logger.info({
        route: `${request.method} ${pattern}`,
        status: response.statusCode,
        ms: Math.round(performance.now() - start),
      });
    });
    next();
  };
}
