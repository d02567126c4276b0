/** A fault in an operator's file. The message says where it is and how to mend it. */
export class FileError extends Error {
  constructor(file: string, problem: string, row?: number) {
    super(`${file}${row === undefined ? '' : `, row ${row}`}: ${problem}`);
  }
}
