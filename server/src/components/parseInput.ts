import type { z } from 'zod';
import { ApiError } from '../lib/apiError';

/** Reads a query, path or body by its schema, or refuses with the names of the fields at fault. */
export function parseInput<T>(schema: z.ZodType<T>, input: unknown): T {
  // A POST without a body has none, and should still hear which fields it lacks.
  const { data, error } = schema.safeParse(input ?? {});
  if (!error) return data;
  const faults = new Map(error.issues.map(({ path, message }) => [path[0] ?? 'body', message]));
  const lines = [...faults].map(([field, message]) => `${String(field)}: ${message}`);
  throw new ApiError('invalid_request', lines.join('; '));
}
