import { firstPosition } from '../../utils/binarySearch';
import { add, removeMember, type Bitset } from '../../utils/bitset';
import type { Gender } from '../catalog';
import type { Quote } from '../price';
import type { SearchEntry } from './entry';
import { amountOf, unpackPersonKey, periodOf, PERSON_KEY_COUNT } from './packedQuotes';

/** Every product's premiums for one age and gender, in product order, laid out for scanning. */
export interface PremiumColumn {
  products: Uint32Array;
  /** Zero stands for an unstated period. */
  periods: Uint8Array;
  amounts: Uint32Array;
  disclosed: Bitset;
  undisclosed: Bitset;
}

/** Allocates a column of `rowCount` rows, with every product marked undisclosed. */
export function allocatePremiumColumn(allProducts: Bitset, rowCount: number): PremiumColumn {
  return {
    products: new Uint32Array(rowCount),
    periods: new Uint8Array(rowCount),
    amounts: new Uint32Array(rowCount),
    disclosed: new Int32Array(allProducts.length),
    undisclosed: allProducts.slice(),
  };
}

/** Returns one column per person key. */
export function buildPremiumColumns(
  entries: readonly SearchEntry[],
  allProducts: Bitset,
): PremiumColumn[] {
  const rowCounts = new Uint32Array(PERSON_KEY_COUNT);
  for (const { quotes } of entries) {
    for (const row of quotes.rows) rowCounts[unpackPersonKey(row)]!++;
  }

  const columns = Array.from(rowCounts, (rowCount) => allocatePremiumColumn(allProducts, rowCount));
  const nextRowIndexes = new Uint32Array(PERSON_KEY_COUNT);
  entries.forEach(({ quotes }, productIndex) => {
    for (const row of quotes.rows) {
      const key = unpackPersonKey(row);
      const column = columns[key]!;
      const rowIndex = nextRowIndexes[key]!++;
      column.products[rowIndex] = productIndex;
      column.periods[rowIndex] = periodOf(row);
      column.amounts[rowIndex] = amountOf(row);
      add(column.disclosed, productIndex);
      removeMember(column.undisclosed, productIndex);
    }
  });
  return columns;
}

/** Returns one product's rows as quotes. `gender` and `age` must be those of the column. */
export function readColumnQuotes(
  { products, periods, amounts }: PremiumColumn,
  productIndex: number,
  gender: Gender,
  age: number,
): Quote[] {
  const rowCount = products.length;
  const firstRow = firstPosition(rowCount, (row) => products[row]! >= productIndex);
  const quotes: Quote[] = [];
  for (let row = firstRow; row < rowCount && products[row] === productIndex; row++) {
    quotes.push({
      gender,
      age,
      paymentPeriodYears: periods[row] || null,
      monthlyPremiumKrw: amounts[row]!,
    });
  }
  return quotes;
}
