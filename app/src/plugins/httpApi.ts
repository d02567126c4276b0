import { productDetailSchema } from '@naranhi/core/lib/catalog';
import { errorReplySchema, type ErrorCode } from '@naranhi/core/lib/contract/errors';
import { metaSchema } from '@naranhi/core/lib/contract/meta';
import { clauseListSchema } from '@naranhi/core/lib/contract/policy';
import { searchPageSchema, searchQuerySchema } from '@naranhi/core/lib/contract/products';
import { qaReplySchema, quotaSchema } from '@naranhi/core/lib/contract/qa';
import { z } from 'zod';
import { ApiFailure, TIMEOUT_MS, type Api, type FailureKind } from '../lib/ports/api';

const SEARCH_FILTERS = searchQuerySchema.keyof().options;

const REFUSALS: Partial<Record<ErrorCode, FailureKind>> = {
  not_found: 'notFound',
  no_policy: 'noPolicy',
  quota_exceeded: 'quotaSpent',
};

interface Call {
  query?: Record<string, unknown>;
  body?: unknown;
  signal?: AbortSignal;
}

/** Lists become comma-separated, and empty values are left out. */
function toQueryString(query: Call['query'] = {}): string {
  const pairs = Object.entries(query).flatMap(([name, value]) => {
    const text = String(value ?? '');
    return text === '' ? [] : [[name, text]];
  });
  return pairs.length > 0 ? `?${new URLSearchParams(pairs)}` : '';
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Goes by our server's own code: a proxy's 429 is not a spent quota, nor its 404 a lost product. */
function refusal(status: number, reply: unknown): FailureKind {
  const code = errorReplySchema.safeParse(reply).data?.error.code;
  return (code && REFUSALS[code]) ?? (status === 429 ? 'rateLimited' : 'server');
}

/** On Android, Expo's `response.text()` never settles once the body is interrupted or aborted. */
function readBody(response: Response, signal: AbortSignal): Promise<string> {
  return new Promise((resolve, reject) => {
    const rejectRead = (): void =>
      reject(new Error('Request aborted while reading the response body'));
    if (signal.aborted) rejectRead();
    signal.addEventListener('abort', rejectRead);
    response.text().then(resolve, reject);
  });
}

async function sendRequest(url: string, { body, signal }: Call): Promise<[Response, unknown]> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const timer = setTimeout(abort, TIMEOUT_MS);
  signal?.addEventListener('abort', abort);
  if (signal?.aborted) abort();
  try {
    const response = await fetch(url, {
      signal: controller.signal,
      // A cookie set by a proxy would be an identifier.
      credentials: 'omit',
      ...(body !== undefined && {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(body),
      }),
    });
    return [response, parseJson(await readBody(response, controller.signal))];
  } catch (cause) {
    if (signal?.aborted) throw cause;
    throw new ApiFailure(controller.signal.aborted ? 'timeout' : 'unreachable', { cause });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}

export function createHttpApi(address: string): Api {
  const base = address.replace(/\/$/, '');
  const productPath = (id: string): string => `/products/${encodeURIComponent(id)}`;

  async function request<T>(path: string, schema: z.ZodType<T>, call: Call): Promise<T> {
    const [response, reply] = await sendRequest(base + path + toQueryString(call.query), call);
    if (!response.ok) throw new ApiFailure(refusal(response.status, reply));
    const parsed = schema.safeParse(reply);
    if (!parsed.success) throw new ApiFailure('badReply', { cause: parsed.error });
    return parsed.data;
  }

  return {
    searchProducts(search, signal) {
      // Only the contract's filters are sent, whatever else the caller's object holds.
      const query = Object.fromEntries(SEARCH_FILTERS.map((name) => [name, search[name]]));
      return request('/products', searchPageSchema, { query, signal });
    },
    getProduct: (id, signal) => request(productPath(id), productDetailSchema, { signal }),
    getClauses: (id, query, signal) =>
      request(`${productPath(id)}/clauses`, clauseListSchema, { query: { query }, signal }),
    getMeta: (signal) => request('/meta', metaSchema, { signal }),
    ask: (body) => request('/qa', qaReplySchema, { body }),
    getQuota: (installId, signal) =>
      request('/qa/quota', quotaSchema, { query: { installId }, signal }),
    async checkHealth() {
      await request('/health', z.unknown(), {});
    },
    policyUrl: (id) => `${base}${productPath(id)}/policy`,
  };
}
