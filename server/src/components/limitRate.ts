import type { RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';
import { ApiError } from '../lib/apiError';

/** Counts requests by address, in this process's memory only. */
export function limitRate(perMinute: number): RequestHandler {
  return rateLimit({
    windowMs: 60_000,
    limit: perMinute,
    // A load balancer must not take a healthy process out of service.
    skip: (request) => request.path === '/health',
    standardHeaders: 'draft-7',
    legacyHeaders: false,
    // Anyone can send these headers. They count only from TRUSTED_PROXIES, and are no set-up fault.
    validate: { xForwardedForHeader: false, forwardedHeader: false, ip: false },
    handler: (_request, _response, next) =>
      next(new ApiError('rate_limited', 'Too many requests. Try again in a minute.')),
  });
}
