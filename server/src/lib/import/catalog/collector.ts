import { getOrAdd } from '../../../utils/maps';
import type { CatalogSink, TableSink } from '../../ports/catalogFormat';
import type { InputFile } from '../../ports/inputFiles';
import { FileError } from '../fileError';
import { firstFew, type Findings } from '../report';
import { refuse } from './cells';
import { COVERAGES, PREMIUMS, PRODUCTS, type ProductCells, type TableName } from './columns';
import { findTableByName } from './header';
import { labelOf, RowProblems, type Place } from './rowProblems';
import { getProductId } from './rows';
import { TableSet, type ListedProduct } from './tableSet';

/** Reads the rows of every operator's catalog in one import. */
export class CatalogCollector implements CatalogSink {
  private readonly problems = new RowProblems();
  private readonly sets = new Map<InputFile | string, TableSet>();
  private readonly products = new Map<string, ListedProduct>();
  private readonly unknownKeys = new Map<string, Set<string>>();

  constructor(private readonly findings: Findings) {}

  note(text: string): void {
    this.findings.notes.push(text);
  }

  openTable(table: TableName, file: InputFile, part?: string): TableSink {
    const label = labelOf(file, part);
    const home = part === undefined ? file.folder : file;
    const set = getOrAdd(this.sets, home, () => new TableSet(file.label));
    set.tables.add(table);
    const unknownKeys = getOrAdd(this.unknownKeys, label, () => new Set<string>());
    const onUnknown = (key: string, value: unknown): void => {
      if (Array.isArray(value) && value.length > 0 && findTableByName(key)) {
        refuse(`"${key}" must be a top-level list beside "products", with a productId in each row`);
      }
      unknownKeys.add(key);
    };

    const take: Record<TableName, (record: unknown, place: Place) => void> = {
      products: (record, place) =>
        set.products.push(this.register(PRODUCTS.read(record, onUnknown), place, file)),
      premiums: (record, place) => set.addPremium(PREMIUMS.read(record, onUnknown), place),
      coverages: (record, place) => set.addCoverage(COVERAGES.read(record, onUnknown), place),
    };
    return {
      add: (record, row) => {
        const place = { label, row };
        this.problems.check(place, () => take[table](record, place));
      },
    };
  }

  /** Throws an AggregateError of FileErrors if any row was bad. */
  finish(): ListedProduct[] {
    // A bad product row would make orphans of all its premiums.
    this.problems.throwIfAny();
    for (const set of this.sets.values()) {
      set.join(this.problems, this.findings);
      this.problems.throwIfAny();
      if (set.products.length === 0)
        throw new FileError(set.label, 'is empty: it lists no product');
    }

    for (const [label, keys] of this.unknownKeys) {
      const quoted = [...keys].map((key) => JSON.stringify(key));
      if (keys.size > 0) this.note(`${label}: ignored the unknown ${firstFew(quoted, 10)}.`);
    }
    return [...this.products.values()];
  }

  private register(
    { entryAges, ...cells }: ProductCells,
    place: Place,
    file: InputFile,
  ): ListedProduct {
    const product = { ...place, id: getProductId(cells), cells: { ...cells, ...entryAges }, file };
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
    return product;
  }
}
