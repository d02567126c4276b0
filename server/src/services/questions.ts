import { createHash, randomUUID } from 'node:crypto';
import {
  DAILY_QUESTIONS,
  type QaReply,
  type QaRequest,
  type Quota,
} from '@naranhi/core/lib/contract/qa';
import { kstDate, nextKstMidnight } from '@naranhi/core/lib/kst';
import { ApiError } from '../lib/apiError';
import type { Answerer } from '../lib/ports/answerer';
import type { QuotaClaim, QuotaStore } from '../lib/ports/quotaStore';
import { abortable } from '../utils/abortable';
import type { Catalog } from './catalog';

/** Both end before the app gives up at 15 s, so that Retry finds the question given back. */
export const ANSWER_DEADLINE_MS = 13_000;
export const HOLD_MS = 14_000;

export interface Questions {
  /** `signal` aborts at the deadline, or when the caller has gone. */
  ask(request: QaRequest, signal: AbortSignal): Promise<QaReply>;
  quotaOf(installId: string): Promise<Quota>;
  forgetPastDays(): Promise<void>;
}

interface Parts {
  catalog: Catalog;
  quota: QuotaStore;
  answerer: Answerer;
}

/** The request id is never stored, so the hash cannot be used to test guesses at the question. */
function hashRequest({
  requestId = randomUUID(),
  installId,
  productId,
  question,
}: QaRequest): string {
  const identity = JSON.stringify([requestId, installId, productId, question]);
  return createHash('sha256').update(identity).digest('base64url');
}

function quotaAt(now: Date, used: number): Quota {
  return { remaining: DAILY_QUESTIONS - used, resetsAt: nextKstMidnight(now).toISOString() };
}

export function createQuestions({ catalog, quota, answerer }: Parts): Questions {
  async function claimQuota(claim: QuotaClaim, holdMs: number | null): Promise<number> {
    const usedCount = await quota.claim(claim, holdMs);
    if (usedCount !== null) return usedCount;
    throw new ApiError('quota_exceeded', 'No questions are left today. Resets at midnight (KST).');
  }

  return {
    async ask(request, signal) {
      const { policy } = catalog.findProduct(request.productId);
      if (policy.status !== 'ready') {
        throw new ApiError('no_policy', 'This product has no readable policy document.');
      }
      const question = {
        policyVersion: policy.version,
        text: request.question,
        language: request.language ?? (/[가-힣]/.test(request.question) ? 'ko' : 'en'),
      };
      const now = new Date();
      const claim = {
        installId: request.installId,
        dateKst: kstDate(now),
        requestHash: hashRequest(request),
      };

      const reservedCount = await claimQuota(claim, HOLD_MS);
      const answer = await abortable(signal, () => answerer.answer(question, signal)).catch(
        async (cause: unknown) => {
          // If this fails too, the hold lapses by itself.
          await quota.release(claim).catch(() => undefined);
          if (cause instanceof ApiError) throw cause;
          throw new ApiError('answer_failed', 'Answering failed. No question was used.', { cause });
        },
      );
      const usedCount = await claimQuota(claim, null).catch((error: unknown) => {
        // A statement that timed out can still commit, so a 503 here could consume the question.
        if (error instanceof ApiError && error.code === 'unavailable') return reservedCount;
        throw error;
      });
      return { ...answer, ...quotaAt(now, usedCount) };
    },

    async quotaOf(installId) {
      const now = new Date();
      return quotaAt(now, await quota.used({ installId, dateKst: kstDate(now) }));
    },

    forgetPastDays: () => quota.deleteBefore(kstDate(new Date())),
  };
}
