import type { ErrorCode } from '@naranhi/core/lib/contract/errors';

/** A refusal whose message is safe to send to the caller. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
