import type { ProductDetail } from '@naranhi/core/lib/catalog';
import type { Meta } from '@naranhi/core/lib/contract/meta';
import type { ClauseList } from '@naranhi/core/lib/contract/policy';
import type { SearchPage, SearchQuery } from '@naranhi/core/lib/contract/products';
import type { QaReply, QaRequest, Quota } from '@naranhi/core/lib/contract/qa';

/** How long the app waits for the server before it offers Retry. */
export const TIMEOUT_MS = 15_000;

/** Every way in which a call can fail. */
export type FailureKind =
  | 'unreachable'
  | 'timeout'
  | 'server'
  | 'rateLimited'
  | 'quotaSpent'
  | 'notFound'
  | 'noPolicy'
  | 'badReply';

export class ApiFailure extends Error {
  readonly kind: FailureKind;

  constructor(kind: FailureKind, options?: ErrorOptions) {
    super(`API call failed: ${kind}`, options);
    this.kind = kind;
  }
}

export function failureKind(error: unknown): FailureKind {
  return error instanceof ApiFailure ? error.kind : 'badReply';
}

/** Calls reject with an `ApiFailure`. Only `ask` and `getQuota` carry an identifier. */
export interface Api {
  searchProducts(query: SearchQuery, signal?: AbortSignal): Promise<SearchPage>;
  getProduct(productId: string, signal?: AbortSignal): Promise<ProductDetail>;
  /** An empty query lists every clause. */
  getClauses(productId: string, query: string, signal?: AbortSignal): Promise<ClauseList>;
  getMeta(signal?: AbortSignal): Promise<Meta>;
  ask(request: QaRequest): Promise<QaReply>;
  getQuota(installId: string, signal?: AbortSignal): Promise<Quota>;
  checkHealth(): Promise<void>;
  policyUrl(productId: string): string;
}
