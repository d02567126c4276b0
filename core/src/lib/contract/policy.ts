import { z } from 'zod';
import { typedText } from './fields';
import { MAX_QUERY_LENGTH } from './products';

/** The `part` of a clause in the main contract. */
export const MAIN_CONTRACT = '주계약';

export const citationSchema = z.object({
  /** The PDF's page, counted from 1, which can differ from the printed number. */
  page: z.int().positive(),
  heading: z.string(),
  /** `MAIN_CONTRACT`, or the name of the rider or other section. */
  part: z.string(),
  quote: z.string(),
});
export type Citation = z.infer<typeof citationSchema>;

export const clausesQuerySchema = z.object({ query: typedText(0, MAX_QUERY_LENGTH).optional() });

/** In document order. `quote` holds the text around a keyword hit, and is empty without a query. */
export const clauseListSchema = z.object({ clauses: z.array(citationSchema) });
export type ClauseList = z.infer<typeof clauseListSchema>;
