import type { RequestHandler } from 'express';

/** A cache would keep the address of a search, and with it someone's age and search text. */
export const noStore: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};
