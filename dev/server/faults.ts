import { setTimeout as sleep } from 'node:timers/promises';
import { DAILY_QUESTIONS } from '@naranhi/core/lib/contract/qa';
import { ApiError } from '@naranhi/server/lib/apiError';
import type { Answerer } from '@naranhi/server/lib/ports/answerer';
import type { QuotaStore } from '@naranhi/server/lib/ports/quotaStore';
import { json, Router, type RequestHandler } from 'express';
import { z } from 'zod';

export const ANSWERER_MODES = ['normal', 'slow', 'hanging', 'failing'] as const;
const ANSWER_DELAYS_MS = { slow: 4000, hanging: 60_000 };

export const faultsSchema = z
  .strictObject({
    delayMs: z.int().min(0).max(600_000),
    /** Every call gets a 500. */
    error: z.boolean(),
    /** Every call gets the rate limit's 429. */
    rateLimited: z.boolean(),
    /** Every question gets the quota's 429. */
    quotaSpent: z.boolean(),
    /** Every connection is dropped. */
    unreachable: z.boolean(),
    answerer: z.enum(ANSWERER_MODES),
  })
  .partial();
export type Faults = z.infer<typeof faultsSchema>;

/** Read at each call, so a change takes effect at once. */
export interface Switches {
  faults: Faults;
}

export function faultyNetwork(switches: Switches): RequestHandler {
  return async (request, _response, next) => {
    const { delayMs, unreachable, error, rateLimited } = switches.faults;
    if (delayMs) await sleep(delayMs, undefined, { ref: false });
    if (unreachable) request.socket.destroy();
    if (request.socket.destroyed) return;
    if (error) throw new ApiError('internal', 'The error switch is on.');
    if (rateLimited) throw new ApiError('rate_limited', 'The rate limit switch is on.');
    next();
  };
}

export function faultyAnswerer(answerer: Answerer, switches: Switches): Answerer {
  return {
    async answer(question, signal) {
      const { answerer: mode = 'normal' } = switches.faults;
      if (mode === 'failing') throw new Error('The answerer is switched to fail.');
      if (mode !== 'normal') await sleep(ANSWER_DELAYS_MS[mode], undefined, { signal });
      return answerer.answer(question, signal);
    },
  };
}

export function faultyQuota(quota: QuotaStore, switches: Switches): QuotaStore {
  return {
    ...quota,
    used: async (day) => (switches.faults.quotaSpent ? DAILY_QUESTIONS : quota.used(day)),
    claim: async (...claim) => (switches.faults.quotaSpent ? null : quota.claim(...claim)),
  };
}

/** PUT replaces all the switches, so `{}` turns them off. */
export function switchRoutes(switches: Switches): Router {
  return Router()
    .get('/', (_request, response) => response.json(switches.faults))
    .put('/', json({ type: () => true }), (request, response) => {
      const { data, error } = faultsSchema.safeParse(request.body);
      if (error) return response.status(400).type('text').send(z.prettifyError(error));
      switches.faults = data;
      return response.json(data);
    });
}
