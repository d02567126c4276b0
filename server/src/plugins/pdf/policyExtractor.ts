import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import { PolicyError } from '../../lib/policy/policyError';
import type { ExtractedPolicy, PolicyExtractor } from '../../lib/ports/policyExtractor';
import type { WorkerReply } from './worker';

interface ExtractorOptions {
  /** For one document. */
  timeLimitSeconds?: number;
}

const MAX_THREADS = 8;

/** Reads and chunks PDFs in worker threads, which start only when there is work for them. */
export function createPolicyExtractor({
  timeLimitSeconds = 120,
}: ExtractorOptions = {}): PolicyExtractor {
  const concurrency = Math.min(availableParallelism(), MAX_THREADS);
  // Documents wait here and not in the pool, where their time would already run.
  const limit = pLimit(concurrency);
  const pool = new Piscina<Uint8Array, WorkerReply>({
    filename: new URL('./worker.ts', import.meta.url).href,
    // Threads do not inherit the TypeScript loader.
    execArgv: ['--require', createRequire(import.meta.url).resolve('tsx/cjs')],
    minThreads: 0,
    maxThreads: concurrency,
    idleTimeout: Infinity,
    resourceLimits: { maxOldGenerationSizeMb: 1024 },
  });

  async function extract(pdf: Buffer): Promise<ExtractedPolicy> {
    const signal = AbortSignal.timeout(timeLimitSeconds * 1000);
    const reply = await pool.run(pdf, { signal }).catch((error: NodeJS.ErrnoException) => {
      if (signal.aborted) {
        throw new PolicyError('tooLarge', `it could not be read within ${timeLimitSeconds} s`);
      }
      if (error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
      throw new PolicyError('tooLarge', 'it holds more text than can be read');
    });
    if ('problem' in reply) throw new PolicyError(reply.problem, reply.reason);
    return reply;
  }

  return {
    concurrency,
    extract: (pdf) => limit(extract, pdf),
    async close() {
      limit.clearQueue();
      await pool.destroy();
    },
  };
}
