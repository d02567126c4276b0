import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { qaReplySchema, type QaReply } from '@naranhi/core/lib/contract/qa';
import { createScratchDatabase } from '../../dev/scripts/database';
import { ingest, startServer } from '../support/processes';

/** Model-labelled, so a list of pages can be wrong. An empty one means that there is no answer. */
export interface LabelledQuestion {
  id: string;
  document: string;
  kind: 'everyday' | 'terms' | 'english' | 'unanswerable';
  question: string;
  pages: number[];
}

/** Null for a failed call. */
export type Ask = (question: LabelledQuestion) => Promise<QaReply | null>;

export async function readQuestions(file: string | URL): Promise<LabelledQuestion[]> {
  const lines = (await readFile(file, 'utf8')).trim().split('\n');
  return lines.map((line) => JSON.parse(line));
}

export function citesRightPage({ pages }: LabelledQuestion, cited: { page: number }[] = []) {
  return cited.some(({ page }) => pages.includes(page));
}

/** Imports the corpus's policies with the real command, and asks through the real server. */
export async function withPolicies(
  dataDir: string,
  env: Record<string, string>,
  use: (ask: Ask) => Promise<void>,
) {
  const folder = join(dataDir, 'policies');
  const { products } = JSON.parse(await readFile(join(folder, 'catalog.json'), 'utf8'));
  const database = await createScratchDatabase('corpus');
  try {
    await ingest(database.url, [folder]);
    const server = await startServer({ databaseUrl: database.url, env });
    await use(async ({ document, question }) => {
      const productId = products.find(({ policyFile }) => policyFile === document).id;
      const response = await fetch(`${server.url}/qa`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ installId: randomUUID(), productId, question }),
      });
      const body = await response.json();
      return response.ok ? qaReplySchema.parse(body) : null;
    }).finally(() => server.stop());
  } finally {
    await database.drop();
  }
}
