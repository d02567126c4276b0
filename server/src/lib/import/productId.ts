import { createHash } from 'node:crypto';
import type { Source } from '@naranhi/core/lib/catalog';
import { fold } from '@naranhi/core/utils/text';

/** 64 bits, which keeps a clash out of reach for millions of products. */
const ID_LENGTH = 16;

/**
 * An id from what identifies a product in its source, such as insurer and name, ignoring spaces
 * and case. Saved products and operators' corrections hold these ids, so the recipe must not change.
 */
export function deriveProductId(source: Source, ...identity: string[]): string {
  return createHash('sha256')
    .update(JSON.stringify([source, ...identity.map(fold)]))
    .digest('hex')
    .slice(0, ID_LENGTH);
}
