import { ERROR_STATUS, type ErrorReply } from '@naranhi/core/lib/contract/errors';
import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Logger } from 'pino';
import { ApiError } from '../lib/apiError';
import { describeError } from '../utils/describeError';

export const noSuchRoute: RequestHandler = () => {
  throw new ApiError('not_found', 'There is no such call.');
};

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  // Express and its body parser mark the faults that are the caller's.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) return new ApiError('too_large', 'body: is too large');
  if (status < 500) {
    const fault = error instanceof URIError ? 'path: is not valid text' : 'body: must be JSON';
    return new ApiError('invalid_request', fault);
  }
  return new ApiError('internal', 'Something went wrong on the server.', { cause: error });
}

export function errorReply(logger: Logger): ErrorRequestHandler {
  return (thrown: unknown, _request, response, _next) => {
    const { code, message, cause } = toApiError(thrown);
    if (ERROR_STATUS[code] >= 500) logger.error({ error: describeError(cause) }, code);
    const reply: ErrorReply = { error: { code, message } };
    if (code === 'quota_exceeded') reply.remaining = 0;
    response.status(ERROR_STATUS[code]).json(reply);
  };
}
