import type { PolicyProblem, PolicyState } from '@naranhi/core/lib/catalog';

/** Where one product's policy is to be found. */
export interface PolicySource {
  id: string;
  name: string;
  policyDocUrl: string | null;
  /** An absolute path, which is read in place of the URL. */
  policyFile: string | null;
  /** As the catalog held it before this import. */
  previous: { policyDocUrl: string | null; policyFile?: string | null; policy: PolicyState } | null;
}

export interface PolicyFailure {
  productId: string;
  productName: string;
  /** The file or URL. */
  location: string;
  problem: PolicyProblem;
  /** As in "it is a web page, not a PDF". */
  reason: string;
  /** The product keeps the document of an earlier import. */
  keptPrevious: boolean;
}

/** The document to keep when this import fails. One from another address may be another policy. */
export function lastGoodPolicy({
  policyDocUrl,
  policyFile,
  previous,
}: PolicySource): PolicyState | null {
  if (previous?.policy.status !== 'ready' || previous.policyDocUrl !== policyDocUrl) return null;
  return policyDocUrl !== null || previous.policyFile === policyFile ? previous.policy : null;
}
