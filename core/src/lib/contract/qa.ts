import { z } from 'zod';
import { productIdSchema } from '../catalog';
import { LANGUAGES } from '../language';
import { makeOptional, typedText } from './fields';
import { citationSchema } from './policy';

export const DAILY_QUESTIONS = 3;
export const MAX_QUESTION_LENGTH = 300;
export const NOT_FOUND_ANSWER = "The policy documents don't cover this.";

const installIdSchema = z.guid('must be a UUID').toLowerCase();
export const questionSchema = typedText(1, MAX_QUESTION_LENGTH);

export const qaRequestSchema = z.object({
  installId: installIdSchema,
  productId: productIdSchema,
  question: questionSchema,
  /** A retry that repeats it is not charged again. */
  requestId: makeOptional(z.string().min(1).max(100)),
  language: makeOptional(z.enum(LANGUAGES)),
});
export type QaRequest = z.infer<typeof qaRequestSchema>;

export const answerSchema = z.object({
  /** Paragraphs, separated by a blank line. `NOT_FOUND_ANSWER`, in any language, if none is found. */
  answer: z.string(),
  citations: z.array(citationSchema),
  found: z.boolean(),
  /** Written by a model, rather than quoted. */
  generated: z.boolean(),
  /** The question asked for advice, which is never given. `found` is false. */
  declined: z.boolean(),
  /** Phrases of `answer` that carry its point. */
  highlights: z.array(z.string()),
});
export type Answer = z.infer<typeof answerSchema>;

export const quotaQuerySchema = z.object({ installId: installIdSchema });
export const quotaSchema = z.object({ remaining: z.int(), resetsAt: z.iso.datetime() });
export type Quota = z.infer<typeof quotaSchema>;

export const qaReplySchema = answerSchema.extend(quotaSchema.shape);
export type QaReply = z.infer<typeof qaReplySchema>;
