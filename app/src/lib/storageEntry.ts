import { z } from 'zod';

/** One kind of stored data. Raise `version` when its shape changes, and migrate older entries. */
export interface EntryKind<T> {
  name: string;
  version: number;
  schema: z.ZodType<T>;
}

/** The phone refused a write, most often because it is full. */
export class StorageFailure extends Error {
  constructor(cause: unknown) {
    super('Could not write to local storage', { cause });
  }
}

export const KEY_PREFIX = 'naranhi/';

export function keyOf(kind: { name: string }, id: string): string {
  return `${KEY_PREFIX}${kind.name}/${id}`;
}

/** Checked on the way in too, so that nothing is written that could not be read back. */
export function encodeEntry<T>(kind: EntryKind<T>, value: T): string {
  return JSON.stringify({ version: kind.version, data: kind.schema.parse(value) });
}

const envelopeSchema = z.object({ version: z.int(), data: z.unknown() });

/** Undefined for an entry that is damaged or of another version. */
export function decodeEntry<T>(kind: EntryKind<T>, text: string): T | undefined {
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text));
    return version === kind.version ? kind.schema.parse(data) : undefined;
  } catch {
    return undefined;
  }
}
