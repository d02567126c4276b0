import type { PolicyState } from '@naranhi/core/lib/catalog';
import type { Quote } from '@naranhi/core/lib/price';
import { digest } from '../../../utils/digest';
import type { Benefit, ProductDraft, ProductFields } from '../batch';

/** What the import remembers of where a product came from. */
export interface Origin {
  /** The operator's catalog that brought it. Null for a downloaded product. */
  catalogId: string | null;
  /** A downloaded product as its downloads state it, before corrections. */
  download: ProductDraft | null;
  corrections: Partial<ProductFields>;
  /** `name` is as the operator wrote it, and `path` is where that led. */
  policyFile: { name: string; path: string } | null;
  premiumsHash: string;
  coveragesHash: string;
}

/** A stored product, without its premiums and coverages. */
export interface Entry {
  product: ProductFields;
  policy: PolicyState;
  origin: Origin;
}

/** Rows that replace the stored ones. Premiums are unpacked on demand, a product at a time. */
interface Rows {
  premiums?: () => Quote[];
  coverages?: Benefit[];
}

export interface Change extends Entry, Rows {
  /** `origin` means that nothing a user sees has changed. */
  kind: 'added' | 'changed' | 'discontinued' | 'origin';
  contentHash: string;
}

const NO_ORIGIN: Origin = {
  catalogId: null,
  download: null,
  corrections: {},
  policyFile: null,
  premiumsHash: hashPremiums([]),
  coveragesHash: digest([]),
};

export function hashPremiums(quotes: Quote[]): string {
  const lines = quotes.map(
    ({ gender, age, paymentPeriodYears, monthlyPremiumKrw, basis }) =>
      `${gender} ${age} ${paymentPeriodYears} ${monthlyPremiumKrw} ${basis ? digest(basis) : ''}`,
  );
  return digest(lines.sort().join());
}

export function hasPremiums(entry: Entry | undefined): boolean {
  return entry !== undefined && entry.origin.premiumsHash !== NO_ORIGIN.premiumsHash;
}

function hashContent({ product, policy, origin }: Entry): string {
  return digest([product, policy, origin.premiumsHash, origin.coveragesHash]);
}

/** The catalog as an import is leaving it, beside the catalog as stored. */
export class Revision {
  readonly stored: ReadonlyMap<string, Entry>;
  private readonly revised = new Map<string, Entry & Rows>();

  constructor(entries: Entry[]) {
    this.stored = new Map(entries.map((entry) => [entry.product.id, entry]));
  }

  get(id: string): Entry | undefined {
    return this.revised.get(id) ?? this.stored.get(id);
  }

  /** The products that this import has spoken of, changed or not. */
  touched(): Entry[] {
    return [...this.revised.values()];
  }

  /** Whatever `origin` and `rows` leave out stays as it is. */
  put(product: ProductFields, origin: Partial<Origin> = {}, rows: Rows = {}): void {
    const current = this.get(product.id);
    this.revised.set(product.id, {
      policy: { status: 'none' },
      ...current,
      ...rows,
      product,
      origin: {
        ...(current?.origin ?? NO_ORIGIN),
        ...origin,
        ...(rows.premiums && { premiumsHash: hashPremiums(rows.premiums()) }),
        ...(rows.coverages && { coveragesHash: digest(rows.coverages) }),
      },
    });
  }

  setPolicy(id: string, policy: PolicyState): void {
    const entry = this.revised.get(id);
    if (entry) entry.policy = policy;
  }

  /** What must be written. Rows are present only where they differ from the stored ones. */
  changes(): Change[] {
    return [...this.revised.values()].flatMap((entry): Change[] => {
      const before = this.stored.get(entry.product.id);
      const contentHash = hashContent(entry);
      if (!before) return [{ ...entry, contentHash, kind: 'added' }];

      const { premiumsHash, coveragesHash } = before.origin;
      const change = {
        ...entry,
        contentHash,
        premiums: entry.origin.premiumsHash === premiumsHash ? undefined : entry.premiums,
        coverages: entry.origin.coveragesHash === coveragesHash ? undefined : entry.coverages,
      };
      if (contentHash === hashContent(before)) {
        return digest(entry.origin) === digest(before.origin)
          ? []
          : [{ ...change, kind: 'origin' }];
      }
      const ended = before.product.saleStatus === 'onSale' && entry.product.saleStatus !== 'onSale';
      return [{ ...change, kind: ended ? 'discontinued' : 'changed' }];
    });
  }
}
