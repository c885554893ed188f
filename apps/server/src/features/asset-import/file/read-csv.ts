import { CsvError, type Options, parse } from 'csv-parse/sync';
import { decode } from 'iconv-lite';

import { invalidFile } from '../../../core/problem';
import { findHeader, HEADER_SEARCH_ROWS } from './header';
import { cellTextsOf, LAST_ROW, requireWithin } from './limits';

const SEPARATORS = [',', ';', '\t', '|'];
const HEADER_SEARCH_CHARACTERS = 64 * 1024;

const OPTIONS: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  ltrim: true,
  relax_column_count: true,
  relax_quotes: true,
};

/** Undefined when no separator gives a header. */
export function readCsv(file: Buffer, encoding: string) {
  const text = decode(file, encoding);
  requireShortLines(text);
  const start = text.slice(0, HEADER_SEARCH_CHARACTERS);
  const best = findHeader(
    SEPARATORS.map((delimiter) => ({
      delimiter,
      // With the wrong separator, quotes may not pair up; that is not an error.
      rows: parse(start, {
        ...OPTIONS,
        delimiter,
        skip_records_with_error: true,
        to: HEADER_SEARCH_ROWS,
      }).map((cells) => cells.map((cell) => cell.trim())),
    })),
  );
  return best && { ...best, rows: readRows(text, best.delimiter) };
}

/** The parser builds a whole row before it can be refused, so the text is checked first. */
function requireShortLines(text: string) {
  let [line, start] = [1, 0];
  for (const end of text.matchAll(/\r\n?|\n|$/g)) {
    requireWithin('rowCharacters', end.index - start, `Line ${line}`);
    if (line++ > LAST_ROW + 1) requireWithin('rows', line);
    start = end.index + end[0].length;
  }
}

function readRows(text: string, delimiter: string) {
  let separators = 0;
  for (
    let at = text.indexOf(delimiter);
    at >= 0;
    at = text.indexOf(delimiter, at + 1)
  ) {
    requireWithin('cells', ++separators);
  }
  try {
    return parse(text, {
      ...OPTIONS,
      delimiter,
      on_record(cells, { records: row }) {
        if (cells.some((cell) => swallowsRows(cell, delimiter))) {
          throw invalidFile(`Row ${row} opens a quote that it does not close.`);
        }
        return cellTextsOf(cells, row);
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw invalidFile(
      `The file is not valid CSV. ${error.message.slice(0, 200)}`,
    );
  }
}

/** The parser keeps the opening quote of a cell whose quotes do not pair up. */
const swallowsRows = (cell: string, delimiter: string) =>
  cell.startsWith('"') && /[\r\n]/.test(cell) && cell.includes(delimiter);
