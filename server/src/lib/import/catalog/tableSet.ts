import type { PremiumBasis } from '@naranhi/core/lib/catalog';
import { getOrAdd, groupBy } from '../../../utils/maps';
import type { InputFile } from '../../ports/inputFiles';
import type { Benefit } from '../batch';
import type { Findings, LeftOutPremium } from '../report';
import { refuse } from './cells';
import {
  COVERAGES,
  PREMIUMS,
  type CoverageCells,
  type PremiumCells,
  type ProductCells,
  type TableName,
} from './columns';
import { PremiumList } from './premiumList';
import type { Place, RowProblems } from './rowProblems';
import { missing, ownBasis, reasonToLeaveOut, toBenefit, toQuote } from './rows';

/** A row of a products table. Premiums and coverages are absent where their table is. */
export interface ListedProduct extends Place {
  id: string;
  cells: ProductCells;
  file: InputFile;
  premiums?: PremiumList;
  coverages?: Benefit[];
}

/** The rows that name one product, which may come before it. `place` is the first one's. */
interface Rows<List> {
  place: Place;
  list: List;
}

interface PremiumRows extends Rows<PremiumList> {
  leftOut: Omit<LeftOutPremium, 'productName'>[];
}

/** Tables that belong together: those of one file, or the CSV files of one folder. */
export class TableSet {
  readonly tables = new Set<TableName>();
  readonly products: ListedProduct[] = [];
  private readonly premiums = new Map<string, PremiumRows>();
  private readonly coverages = new Map<string, Rows<Benefit[]>>();
  /** Rows with the same basis share one object. */
  private readonly bases = new Map<string, Partial<PremiumBasis>>();

  constructor(readonly label: string) {}

  addPremium(cells: PremiumCells, place: Place): void {
    const reference = cells.productId ?? missing(PREMIUMS, 'productId');
    const rows = getOrAdd(this.premiums, reference, () => ({
      place,
      list: new PremiumList(),
      leftOut: [],
    }));
    const quote = toQuote(cells);
    const stated = ownBasis(cells);
    const basis = stated && getOrAdd(this.bases, JSON.stringify(stated), () => stated);

    const reason = reasonToLeaveOut(cells);
    if (reason) {
      rows.leftOut.push({ file: place.label, row: place.row, gender: quote.gender, reason });
    } else if (!rows.list.add(quote, basis)) {
      refuse(
        `conflicts with an earlier premium of "${reference}" for the same gender, age and payment period`,
      );
    }
  }

  addCoverage(cells: CoverageCells, place: Place): void {
    const reference = cells.productId ?? missing(COVERAGES, 'productId');
    const rows = getOrAdd(this.coverages, reference, () => ({ place, list: [] }));
    // A copy of the table would otherwise list every benefit twice.
    if (rows.place.label !== place.label) {
      refuse(`the coverages of "${reference}" are already in ${rows.place.label}`);
    }
    rows.list.push(toBenefit(cells));
  }

  /** Hands each product its rows. */
  join(problems: RowProblems, findings: Findings): void {
    const premiums = this.byProduct(this.premiums, problems);
    const coverages = this.byProduct(this.coverages, problems);
    for (const product of this.products) {
      const { list = new PremiumList(), leftOut = [] } = premiums.get(product) ?? {};
      if (this.tables.has('premiums')) product.premiums = list;
      if (this.tables.has('coverages')) product.coverages = coverages.get(product)?.list ?? [];
      for (const premium of leftOut) {
        findings.leftOut.push({ ...premium, productName: product.cells.name ?? product.id });
      }
    }
  }

  private byProduct<T extends Rows<unknown>>(
    byReference: Map<string, T>,
    problems: RowProblems,
  ): Map<ListedProduct, T> {
    const byId = groupBy(this.products, ({ id }) => id);
    const byCode = groupBy(this.products, ({ cells }) => cells.productCode);
    const byName = groupBy(this.products, ({ cells }) => cells.name);
    const hint = this.tables.has('products')
      ? ''
      : '; import its products table with it, from one folder';

    const joined = new Map<ListedProduct, T>();
    for (const [key, rows] of byReference) {
      const [product, another] = byId.get(key) ?? byCode.get(key) ?? byName.get(key) ?? [];
      if (!product) {
        problems.add(rows.place, `productId "${key}" names no product of this catalog${hint}`);
      } else if (another || joined.has(product)) {
        problems.add(rows.place, `productId "${key}" is unclear; name each product by its id`);
      } else {
        joined.set(product, rows);
      }
    }
    return joined;
  }
}
