import type { PremiumBasis } from '@naranhi/core/lib/catalog';
import { getOrAdd } from '../../../utils/maps';
import type { CatalogSink, TableSink } from '../../ports/catalogFormat';
import type { InputFile } from '../../ports/inputFiles';
import type { Benefit } from '../batch';
import { firstFew, type Findings, type LeftOutPremium } from '../report';
import { refuse } from './cells';
import {
  COVERAGES,
  PREMIUMS,
  PRODUCTS,
  type CoverageCells,
  type PremiumCells,
  type ProductCells,
  type TableName,
} from './columns';
import { PremiumList } from './premiumList';
import { labelOf, RowProblems, type Place } from './rowProblems';
import { idOf, missing, ownBasis, toBenefit, toQuote } from './rows';

/** A row of a products table. Premiums and coverages are absent where their table is. */
export interface ListedProduct extends Place {
  id: string;
  cells: ProductCells;
  file: InputFile;
  premiums?: PremiumList;
  coverages?: Benefit[];
}

/** The rows that name one product, which may come before it. The place is the first one's. */
interface Details extends Place {
  premiums: PremiumList;
  coverages: Benefit[];
  leftOut: Omit<LeftOutPremium, 'productName'>[];
}

/** Tables that belong together: those of one file, or the CSV files of one folder. */
interface TableSet {
  tables: Set<TableName>;
  products: ListedProduct[];
  details: Map<string, Details>;
}

/** Reads the rows of every operator's catalog in one import and joins them by product. */
export class CatalogCollector implements CatalogSink {
  private readonly problems = new RowProblems();
  private readonly sets = new Map<InputFile | string, TableSet>();
  private readonly products = new Map<string, ListedProduct>();
  private readonly unknownKeys = new Map<string, Set<string>>();
  /** Rows with the same basis share one object. */
  private readonly bases = new Map<string, Partial<PremiumBasis>>();

  constructor(private readonly findings: Findings) {}

  note(text: string): void {
    this.findings.notes.push(text);
  }

  openTable(table: TableName, file: InputFile, part?: string): TableSink {
    const label = labelOf(file, part);
    const set = getOrAdd(this.sets, part === undefined ? file.folder : file, () => ({
      tables: new Set<TableName>(),
      products: [],
      details: new Map(),
    }));
    set.tables.add(table);
    const unknownKeys = getOrAdd(this.unknownKeys, label, () => new Set<string>());
    const onUnknown = (key: string): void => void unknownKeys.add(key);

    return {
      add: (record, row) => {
        const place = { label, row };
        this.problems.check(place, () => {
          if (table === 'premiums') this.addPremium(set, PREMIUMS.read(record, onUnknown), place);
          else if (table === 'coverages')
            addCoverage(set, COVERAGES.read(record, onUnknown), place);
          else this.addProduct(set, PRODUCTS.read(record, onUnknown), place, file);
        });
      },
    };
  }

  /** Throws an AggregateError of FileErrors if any row was bad. */
  finish(): ListedProduct[] {
    // A bad product row would make orphans of all its premiums.
    this.problems.throwIfAny();
    for (const set of this.sets.values()) this.join(set);
    this.problems.throwIfAny();

    for (const [label, keys] of this.unknownKeys) {
      const quoted = [...keys].map((key) => JSON.stringify(key));
      if (keys.size > 0) this.note(`${label}: ignored the unknown ${firstFew(quoted, 10)}.`);
    }
    return [...this.products.values()];
  }

  private addProduct(set: TableSet, cells: ProductCells, place: Place, file: InputFile): void {
    const product = { ...place, id: idOf(cells), cells, file };
    const twin = this.products.get(product.id);
    if (twin) {
      const other = `${twin.label}, row ${twin.row}`;
      refuse(
        cells.id
          ? `duplicate id "${cells.id}", also in ${other}`
          : `duplicate of the insurer, name and code in ${other}; give each product an id`,
      );
    }
    this.products.set(product.id, product);
    set.products.push(product);
  }

  private addPremium(set: TableSet, cells: PremiumCells, place: Place): void {
    const details = detailsOf(set, cells.productId ?? missing(PREMIUMS, 'productId'), place);
    const quote = toQuote(cells);
    const stated = ownBasis(cells);
    const basis = stated && getOrAdd(this.bases, JSON.stringify(stated), () => stated);

    if (quote.monthlyPremiumKrw === 0 || basis?.payment?.kind === 'single') {
      const reason = quote.monthlyPremiumKrw === 0 ? 'zero' : 'single';
      details.leftOut.push({ file: place.label, row: place.row, gender: quote.gender, reason });
    } else if (!details.premiums.add(quote, basis)) {
      refuse(
        `conflicts with an earlier premium of "${cells.productId}" for the same gender, age and payment period`,
      );
    }
  }

  private join({ tables, products, details }: TableSet): void {
    // A product without an id is known to the other tables by its code or its name.
    const byReference = new Map<string, ListedProduct[]>();
    for (const product of products) {
      const { id, productCode, name } = product.cells;
      for (const reference of new Set(id ? [id] : [product.id, productCode, name])) {
        if (reference) getOrAdd(byReference, reference, () => []).push(product);
      }
    }

    const joined = new Map<ListedProduct, Details>();
    for (const [reference, rows] of details) {
      const [product, another] = byReference.get(reference) ?? [];
      if (!product) {
        const hint = tables.has('products') ? '' : '; import the products table along with it';
        this.problems.add(rows, `productId "${reference}" names no product of this catalog${hint}`);
      } else if (another || joined.has(product)) {
        this.problems.add(rows, `productId "${reference}" is unclear; give each product an id`);
      } else {
        joined.set(product, rows);
      }
    }

    for (const product of products) {
      const rows = joined.get(product);
      if (tables.has('premiums')) product.premiums = rows?.premiums ?? new PremiumList();
      if (tables.has('coverages')) product.coverages = rows?.coverages ?? [];
      for (const premium of rows?.leftOut ?? []) {
        this.findings.leftOut.push({ ...premium, productName: product.cells.name ?? product.id });
      }
    }
  }
}

function detailsOf(set: TableSet, reference: string, place: Place): Details {
  return getOrAdd(set.details, reference, () => ({
    ...place,
    premiums: new PremiumList(),
    coverages: [],
    leftOut: [],
  }));
}

function addCoverage(set: TableSet, cells: CoverageCells, place: Place): void {
  const reference = cells.productId ?? missing(COVERAGES, 'productId');
  detailsOf(set, reference, place).coverages.push(toBenefit(cells));
}
