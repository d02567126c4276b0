import { createHash } from 'node:crypto';
import type { PolicyState } from '@naranhi/core/lib/catalog';
import pLimit from 'p-limit';
import { checkHasText, checkWholePdf } from '../lib/policy/documentChecks';
import { PolicyError } from '../lib/policy/policyError';
import { lastGoodPolicy, type PolicyFailure, type PolicySource } from '../lib/policy/source';
import type { PolicyExtractor } from '../lib/ports/policyExtractor';
import type { PolicyFetcher } from '../lib/ports/policyFetcher';
import type { PolicyStore } from '../lib/ports/policyStore';

export interface PolicyPlugins {
  store: PolicyStore;
  fetcher: PolicyFetcher;
  extractor: PolicyExtractor;
}

export interface PolicyImport {
  /** By product id. */
  states: Map<string, PolicyState>;
  failures: PolicyFailure[];
}

type Progress = (done: number, total: number) => void;

/** Documents being fetched or stored while the extractor is busy. It bounds the memory in use. */
const DOCUMENTS_WAITING = 4;

/** Stores the products' policies. A document that cannot be read is reported, not thrown. */
export async function importPolicies(
  sources: PolicySource[],
  plugins: PolicyPlugins,
  onProgress?: Progress,
): Promise<PolicyImport> {
  const outcomes = await importDocuments(sources, plugins, onProgress);
  const states = new Map<string, PolicyState>();
  const failures: PolicyFailure[] = [];
  for (const source of sources) {
    const location = source.policyFile ?? source.policyDocUrl ?? '';
    const outcome = outcomes.get(location) ?? { status: 'none' };
    if (!(outcome instanceof PolicyError)) {
      states.set(source.id, outcome);
      continue;
    }
    const kept = lastGoodPolicy(source);
    states.set(source.id, kept ?? { status: outcome.problem });
    failures.push({
      productId: source.id,
      productName: source.name,
      location,
      problem: outcome.problem,
      reason: outcome.message,
      keptPrevious: kept !== null,
    });
  }
  return { states, failures };
}

/** The outcome for each distinct file and URL. */
async function importDocuments(
  sources: PolicySource[],
  plugins: PolicyPlugins,
  onProgress: Progress | undefined,
): Promise<Map<string, PolicyState | PolicyError>> {
  const reads = await planReads(sources, plugins.fetcher);
  const outcomes = new Map<string, PolicyState | PolicyError>();
  const byVersion = new Map<string, Promise<PolicyState>>();

  async function importOne(read: () => Promise<Buffer>): Promise<PolicyState | PolicyError> {
    try {
      const pdf = await read();
      const version = createHash('sha256').update(pdf).digest('hex');
      if (!byVersion.has(version)) byVersion.set(version, storeDocument(version, pdf, plugins));
      return await byVersion.get(version)!;
    } catch (error) {
      if (error instanceof PolicyError) return error;
      throw error;
    }
  }

  if (reads.size) onProgress?.(0, reads.size);
  const limit = pLimit(plugins.extractor.concurrency + DOCUMENTS_WAITING);
  await limit
    .map(reads, async ([location, read]) => {
      outcomes.set(location, await importOne(read));
      onProgress?.(outcomes.size, reads.size);
    })
    .finally(limit.clearQueue);
  return outcomes;
}

/** Files come first, from the largest, so that no thread is left with a long one at the end. */
async function planReads(
  sources: PolicySource[],
  fetcher: PolicyFetcher,
): Promise<Map<string, () => Promise<Buffer>>> {
  const paths = new Set(sources.flatMap(({ policyFile }) => policyFile ?? []));
  const files = await Promise.all(
    [...paths].map(async (path) => ({ path, size: await fetcher.sizeOfFile(path) })),
  );
  const reads = new Map<string, () => Promise<Buffer>>();
  for (const { path } of files.sort((a, b) => b.size - a.size)) {
    reads.set(path, () => fetcher.readFile(path));
  }
  for (const { policyFile, policyDocUrl: url } of sources) {
    if (url && !policyFile) reads.set(url, () => fetcher.download(url));
  }
  return reads;
}

async function storeDocument(
  version: string,
  pdf: Buffer,
  { store, extractor }: PolicyPlugins,
): Promise<PolicyState> {
  const stored = await store.findCurrent(version);
  if (stored) return { status: 'ready', version, pageCount: stored.pageCount };
  checkWholePdf(pdf);
  const extracted = await extractor.extract(pdf);
  checkHasText(extracted);
  await store.save({ version, pdf, ...extracted });
  return { status: 'ready', version, pageCount: extracted.pageCount };
}
