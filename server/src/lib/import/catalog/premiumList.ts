import { isDeepStrictEqual } from 'node:util';
import type { Gender, PremiumBasis } from '@naranhi/core/lib/catalog';
import type { Quote } from '@naranhi/core/lib/price';

const AMOUNTS = 2 ** 32;

/** Whom a premium is for, in 15 bits: gender, age and payment period. */
function keyOf(gender: Gender, age: number, years: number | null): number {
  return ((gender === 'M' ? 1 : 0) << 14) | (age << 7) | (years ?? 0);
}

function keyIn(packed: number): number {
  return Math.floor(packed / AMOUNTS);
}

/** One product's premiums, each packed into a single number, since a catalog can hold millions. */
export class PremiumList {
  /** The key above the amount, in ascending order. */
  private readonly packed: number[] = [];
  private bases?: Map<number, Partial<PremiumBasis>>;

  /** Returns false if the list has a different premium for that person and period. */
  add(quote: Omit<Quote, 'basis'>, basis?: Partial<PremiumBasis>): boolean {
    const key = keyOf(quote.gender, quote.age, quote.paymentPeriodYears);
    const packed = key * AMOUNTS + quote.monthlyPremiumKrw;
    const index = this.indexFor(key);
    const existing = this.packed[index];
    if (existing !== undefined && keyIn(existing) === key) {
      return existing === packed && isDeepStrictEqual(this.bases?.get(key), basis);
    }
    this.packed.splice(index, 0, packed);
    if (basis) (this.bases ??= new Map()).set(key, basis);
    return true;
  }

  /** In one order, whatever the file's. What a row leaves out of its basis is the product's. */
  quotes(productBasis: PremiumBasis): Quote[] {
    return this.packed.map((packed) => {
      const key = keyIn(packed);
      const quote: Quote = {
        gender: key >> 14 ? 'M' : 'F',
        age: (key >> 7) & 127,
        paymentPeriodYears: key & 127 || null,
        monthlyPremiumKrw: packed - key * AMOUNTS,
      };
      const stated = this.bases?.get(key);
      const basis = stated && { ...productBasis, ...stated };
      if (basis && !isDeepStrictEqual(basis, productBasis)) quote.basis = basis;
      return quote;
    });
  }

  private indexFor(key: number): number {
    let low = 0;
    let high = this.packed.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (keyIn(this.packed[middle] ?? 0) < key) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
