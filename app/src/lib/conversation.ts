import type { Product } from '@naranhi/core/lib/catalog';
import { answerSchema } from '@naranhi/core/lib/contract/qa';
import { categoryOf, type Category } from '@naranhi/core/lib/taxonomy';
import { z } from 'zod';
import type { FailureKind } from './ports/api';

/** A question and its answer, as stored. Its id is also the `requestId` of every attempt. */
export const storedExchangeSchema = z.object({
  id: z.string(),
  productId: z.string(),
  question: z.string(),
  createdAt: z.iso.datetime(),
  answer: answerSchema.nullable(),
  /** The document that the answer's pages refer to. */
  policyVersion: z.string(),
});
export type StoredExchange = z.infer<typeof storedExchangeSchema>;

/** One with no answer that is not pending has failed. After a restart, none is pending. */
export interface Exchange extends StoredExchange {
  pending?: boolean;
  failure?: FailureKind;
}

export type ExampleTopic = Category | 'exclusions' | 'renewal' | 'surrender';

/** Three questions that this product's policy is likely to answer. */
export function exampleTopics(product: Product): ExampleTopic[] {
  const { coverageTypes, optionalCoverageTypes, renewalType } = product;
  const main = coverageTypes.find((type) => !optionalCoverageTypes.includes(type));
  return [
    ...(main ? [categoryOf(main)] : []),
    'exclusions',
    renewalType === 'renewable' ? 'renewal' : 'surrender',
  ];
}
