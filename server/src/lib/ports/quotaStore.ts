export interface QuotaDay {
  installId: string;
  dateKst: string;
}

/** One question. A retry has the same hash, and so takes no second place in the day's quota. */
export interface QuotaClaim extends QuotaDay {
  requestHash: string;
}

export interface QuotaStore {
  /** Questions answered or still held that day. */
  used(day: QuotaDay): Promise<number>;
  /**
   * Atomically takes a place for `holdMs`, or for good if that is null. A hold lapses by itself,
   * which gives a crashed process's question back. Returns the places used, or null if none is free.
   */
  claim(claim: QuotaClaim, holdMs: number | null): Promise<number | null>;
  /** Ends a hold. A place taken for good stays taken. */
  release(claim: QuotaClaim): Promise<void>;
  deleteBefore(dateKst: string): Promise<void>;
}
