export type ExportCell = string | number | null;

export interface ExportSheet {
  name: string;
  columns: { title: string; hidden: boolean }[];
  rows: ExportCell[][];
}

/** Text is written as text, never as a formula, number or date. */
export type WriteWorkbook = (sheets: ExportSheet[]) => Promise<void>;
