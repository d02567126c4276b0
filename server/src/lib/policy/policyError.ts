import type { PolicyProblem } from '@naranhi/core/lib/catalog';

/** A fault of one document, which is reported and does not stop the import. */
export class PolicyError extends Error {
  constructor(
    readonly problem: PolicyProblem,
    reason: string,
  ) {
    super(reason);
  }
}
