import { z } from 'zod';

export const ERROR_STATUS = {
  invalid_request: 400,
  not_found: 404,
  no_policy: 409,
  too_large: 413,
  quota_exceeded: 429,
  rate_limited: 429,
  internal: 500,
  answer_failed: 502,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorReplySchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
    message: z.string(),
  }),
  /** Only with `quota_exceeded`. */
  remaining: z.literal(0).optional(),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;
