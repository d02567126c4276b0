import type { TableName } from '../import/catalog/columns';
import type { InputFile } from './inputFiles';

export interface TableSink {
  /** `record` is keyed by field name or header. */
  add(record: unknown, row: number): void;
}

/** Takes an operator's tables row by row, so that no format has to hold a whole one. */
export interface CatalogSink {
  /** `part` is the sheet or list, where the file holds several. */
  openTable(table: TableName, file: InputFile, part?: string): TableSink;
  /** For the closing report. */
  note(text: string): void;
}

/** One way of saving an operator's catalog. */
export interface CatalogFormat {
  /** Resolves to false if the file holds none of the catalog's tables. */
  read(file: InputFile, sink: CatalogSink, options: { encoding?: string }): Promise<boolean>;
}
