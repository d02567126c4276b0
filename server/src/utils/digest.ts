import { createHash } from 'node:crypto';
import { stringify } from 'safe-stable-stringify';

/** A hash of a JSON value that the order of its keys does not affect. */
export function digest(value: unknown): string {
  return createHash('sha256')
    .update(stringify(value) ?? '')
    .digest('base64url');
}
