import type { Express } from 'express';
import type { Logger } from 'pino';
import { createHttpApp } from './components/httpApp';
import type { Answerer } from './lib/ports/answerer';
import type { CatalogReader } from './lib/ports/catalogReader';
import type { PolicyReader } from './lib/ports/policyReader';
import type { QuotaStore } from './lib/ports/quotaStore';
import { metaRoutes } from './modules/meta/routes';
import { createPolicyRoutes } from './modules/policy/routes';
import { createProductRoutes } from './modules/products/routes';
import { qaRoutes } from './modules/qa/routes';
import { createCatalog } from './services/catalog';
import { createQuestions } from './services/questions';
import { describeError } from './utils/describeError';
import { repeat } from './utils/repeat';

const CATALOG_POLL_MS = 500;
const QUOTA_SWEEP_MS = 10 * 60_000;

export interface ServerParts {
  catalog: CatalogReader;
  policies: PolicyReader;
  quota: QuotaStore;
  answerer: Answerer;
  logger: Logger;
  limits: { perMinute: number; questionsPerMinute: number; trustedProxies: string[] };
}

export interface Server {
  app: Express;
  /** Loads the catalog, and keeps it fresh until `stop`. */
  start(): Promise<void>;
  stop(): Promise<void>;
}

export function createServer(parts: ServerParts): Server {
  const { policies, quota, answerer, logger, limits } = parts;
  const catalog = createCatalog(parts.catalog);
  const questions = createQuestions({ catalog, quota, answerer });
  const routers = [
    createProductRoutes(catalog),
    createPolicyRoutes({ findProduct: catalog.findProduct, policies }),
    qaRoutes(questions, limits.questionsPerMinute),
    metaRoutes(catalog),
  ];
  const warn =
    (message: string) =>
    (error: unknown): void =>
      logger.warn({ error: describeError(error) }, message);
  let chores: (() => Promise<void>)[] = [];

  return {
    app: createHttpApp(routers, { logger, ...limits }),
    async start() {
      await catalog.refresh();
      await questions.forgetPastDays();
      chores = [
        repeat(CATALOG_POLL_MS, catalog.refresh, warn('could not look for a new catalog')),
        repeat(QUOTA_SWEEP_MS, questions.forgetPastDays, warn('could not delete old quota rows')),
      ];
    },
    async stop() {
      await Promise.all(chores.map((stop) => stop()));
    },
  };
}
