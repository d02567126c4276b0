import type { InputFile } from '../../ports/inputFiles';
import { FileError } from '../fileError';
import { CellError } from './cells';

const MAX_PROBLEMS = 20;

export interface Place {
  /** The file, with its sheet or list where it has several. */
  label: string;
  row: number;
}

export function labelOf(file: InputFile, part: string | undefined): string {
  return part === undefined ? file.label : `${file.label} (${part})`;
}

/** Gathers bad rows, so that the operator can mend several before trying again. */
export class RowProblems {
  private readonly errors: FileError[] = [];

  add({ label, row }: Place, problem: string): void {
    this.errors.push(new FileError(label, problem, row));
    if (this.errors.length === MAX_PROBLEMS) this.throwIfAny();
  }

  /** Does one row's work, taking a CellError as that row's problem. */
  check(place: Place, work: () => void): void {
    try {
      work();
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      this.add(place, error.message);
    }
  }

  throwIfAny(): void {
    if (this.errors.length > 0) throw new AggregateError(this.errors, this.errors[0]?.message);
  }
}
