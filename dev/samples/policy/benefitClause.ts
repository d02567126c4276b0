/** How a policy words one benefit. */
export interface BenefitClause {
  /** When it is paid, ending in 때. */
  event: string;
  definition?: [term: string, meaning: string];
  exclusions?: string[];
  /** Its entries in the Korean classification of diseases. */
  codes?: string;
}
