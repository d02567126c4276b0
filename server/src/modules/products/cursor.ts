import type { Sort } from '@naranhi/core/lib/contract/products';
import { cursorSchema, type Cursor } from '@naranhi/core/lib/search/search';
import { ApiError } from '../../lib/apiError';

export function encodeCursor(cursor: Cursor): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

export function decodeCursor(text: string, sort: Sort): Cursor {
  let cursor: Cursor;
  try {
    cursor = cursorSchema.parse(JSON.parse(Buffer.from(text, 'base64url').toString()));
  } catch {
    throw new ApiError('invalid_request', 'cursor: must be a nextCursor from an earlier page');
  }
  if (cursor.sort !== sort)
    throw new ApiError('invalid_request', 'cursor: belongs to another sort');
  return cursor;
}
