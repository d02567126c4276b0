import { JSONParser, TokenType } from '@streamparser/json';
import { findTableByName } from '../../lib/import/catalog/header';
import { labelOf } from '../../lib/import/catalog/rowProblems';
import { FileError } from '../../lib/import/fileError';
import { inMegabytes, MAX_JSON_DEPTH, MAX_ROW_BYTES } from '../../lib/import/limits';
import type { CatalogFormat, TableSink } from '../../lib/ports/catalogFormat';

const { COLON, LEFT_BRACE, LEFT_BRACKET, NULL, RIGHT_BRACE, RIGHT_BRACKET, STRING } = TokenType;

/** `{products, premiums, coverages}`, read as a stream: a large one outgrows a JavaScript string. */
export const catalogJson: CatalogFormat = {
  async read(file, sink) {
    const parser = new JSONParser({ paths: ['$.*.*'], keepStack: false });
    let found = false;
    let key: string | undefined;
    let table: TableSink | undefined;
    let row = 1;
    let depth = 0;
    let afterColon = false;
    let bytesInRow = 0;
    const refusal = (problem: string): FileError =>
      table ? new FileError(labelOf(file, key), problem, row) : new FileError(file.label, problem);

    function startValue(token: TokenType): void {
      const name = findTableByName(key ?? '');
      if (name && token === LEFT_BRACKET) {
        table = sink.openTable(name, file, key);
        found = true;
        row = 1;
      } else if (name && token !== NULL) {
        throw refusal(`"${name}" must be a list`);
      } else if (token === LEFT_BRACKET) {
        sink.note(`${file.label}: ignored the unknown list ${JSON.stringify(key)}.`);
      }
    }

    parser.onToken = ({ token, value }) => {
      if (depth === 1) {
        table = undefined;
        if (afterColon) startValue(token);
        else if (token === STRING) key = String(value);
        afterColon = token === COLON;
      }
      if (token === RIGHT_BRACE || token === RIGHT_BRACKET) depth--;
      if ((token === LEFT_BRACE || token === LEFT_BRACKET) && ++depth > MAX_JSON_DEPTH) {
        throw refusal(`is nested more than ${MAX_JSON_DEPTH} levels deep`);
      }
    };
    parser.onValue = ({ value }) => {
      bytesInRow = 0;
      table?.add(value, row++);
    };

    try {
      for await (const chunk of file.chunks()) {
        bytesInRow += chunk.length;
        parser.write(chunk);
        if (bytesInRow > MAX_ROW_BYTES) {
          throw refusal(`holds a value larger than ${inMegabytes(MAX_ROW_BYTES)}`);
        }
      }
    } catch (error) {
      if (error instanceof FileError || error instanceof AggregateError) throw error;
      throw refusal(`is not valid JSON in UTF-8 (${(error as Error).message})`);
    }
    if (depth > 0) throw refusal('the file is cut off');
    return found;
  },
};
