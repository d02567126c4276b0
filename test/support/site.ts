import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { connect } from '@naranhi/server/plugins/postgres/connect';
import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { drawOffers } from '../../dev/samples/offers';
import { composePolicy } from '../../dev/samples/policy/compose';
import { renderPolicy } from '../../dev/samples/policy/render';
import { SHOWCASE } from '../../dev/samples/showcase';
import { createScratchDatabase } from '../../dev/scripts/database';
import { startModelServer } from './modelServer';
import { ingest, startServer } from './processes';

export const PRODUCT_COUNT = 80;
export const SEARCH = '/products?age=35&gender=F';

/** Every premium is the same, so that a page shows which import it came from. Only p0 has a policy. */
function catalogAt(monthlyPremiumKrw: number) {
  const products = Array.from({ length: PRODUCT_COUNT }, (_, n) => ({
    id: `p${n}`,
    insurerName: '가온생명',
    name: `든든암보험 ${n}종`,
    coverageTypes: ['cancer'],
    disclosureUrl: `https://example.com/p${n}?a=1&b=%20`,
    disclosedAt: '2026-01-01',
    policyFile: n === 0 ? 'policy.pdf' : undefined,
  }));
  return {
    products,
    premiums: products.map(({ id }) => ({
      productId: id,
      gender: 'F',
      age: 35,
      paymentPeriodYears: 20,
      monthlyPremiumKrw,
    })),
    coverages: [{ productId: 'p0', name: '암 진단비', category: 'cancer.general', amountKrw: 3e9 }],
  };
}

async function call(url: string, init?: RequestInit) {
  const response = await fetch(url, init);
  const isJson = response.headers.get('content-type')?.includes('json');
  return {
    status: response.status,
    headers: response.headers,
    body: await (isJson ? response.json() : response.text()),
  };
}

function callsTo(url: string) {
  return {
    get: (path, init?) => call(url + path, init),
    ask: (fields, signal?) =>
      call(`${url}/qa`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({
          installId: randomUUID(),
          productId: 'p0',
          question: '청약을 철회할 수 있나요?',
          ...fields,
        }),
        signal,
      }),
    remaining: async (installId) =>
      (await call(`${url}/qa/quota?installId=${installId}`)).body.remaining,
  };
}

/** Gives a test file its own database, filled by the real import, and real servers on it. */
export function useSite() {
  let database, folder, sequelize;

  async function importAt(premium: number) {
    await writeFile(join(folder, 'catalog.json'), JSON.stringify(catalogAt(premium)));
    await ingest(database.url, [folder]);
  }

  async function serve(env = {}) {
    const server = await startServer({ databaseUrl: database.url, env });
    onTestFinished(async () => void (await server.stop('SIGKILL')));
    return { ...server, ...callsTo(server.url) };
  }

  beforeAll(async () => {
    database = await createScratchDatabase();
    sequelize = connect(database.url);
    folder = await mkdtemp(join(tmpdir(), 'naranhi-site-'));
    const offer = drawOffers().find(({ editions }) => editions[0].id === SHOWCASE.cancer);
    await writeFile(join(folder, 'policy.pdf'), await renderPolicy(composePolicy(offer)));
    await importAt(10_000);
  });

  afterAll(async () => {
    await sequelize.close();
    await Promise.all([database.drop(), rm(folder, { recursive: true })]);
  });

  return {
    databaseUrl: () => database.url,
    sql: async (statement) => (await sequelize.query(statement))[0],
    importAt,
    serve,
    async serveWithModel(env = {}) {
      const model = await startModelServer();
      onTestFinished(() => model.stop());
      return {
        model,
        server: await serve({ LLM_BASE_URL: model.url, LLM_MODEL: 'stand-in', ...env }),
      };
    },
  };
}
