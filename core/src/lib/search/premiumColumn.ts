import { add, emptySet, type Bitset } from '../../utils/bitset';
import type { SearchEntry } from './entry';
import { amountOf, periodOf, rowsFor } from './packedQuotes';

/** Every product's premiums for one age and gender, in product order, laid out for scanning. */
export interface PremiumColumn {
  products: Uint32Array;
  /** Zero stands for an unstated period. */
  periods: Uint8Array;
  amounts: Uint32Array;
  disclosed: Bitset;
  undisclosed: Bitset;
}

/** With no person, every premium is undisclosed. */
export function buildPremiumColumn(
  entries: readonly SearchEntry[],
  person: number | null,
): PremiumColumn {
  const products: number[] = [];
  const rows: number[] = [];
  const disclosed = emptySet(entries.length);
  const undisclosed = emptySet(entries.length);
  entries.forEach((entry, product) => {
    const own = person === null ? [] : rowsFor(entry.quotes, person);
    add(own.length > 0 ? disclosed : undisclosed, product);
    for (const row of own) {
      products.push(product);
      rows.push(row);
    }
  });
  return {
    products: new Uint32Array(products),
    periods: new Uint8Array(rows.map(periodOf)),
    amounts: new Uint32Array(rows.map(amountOf)),
    disclosed,
    undisclosed,
  };
}
