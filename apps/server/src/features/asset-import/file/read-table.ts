import { invalidFile } from '../../../core/problem';
import { HEADER_SEARCH_ROWS } from './header';
import { requireWithin } from './limits';
import { readCsv } from './read-csv';
import { readWorkbook } from './read-workbook';

export interface Source {
  file: Uint8Array;
  /** For CSV; a workbook declares its own. */
  encoding: string;
}

export interface Table {
  headers: string[];
  /** `row` counts as a spreadsheet does. Empty rows are left out. */
  rows: { row: number; cells: string[] }[];
  /** Undefined for a workbook. */
  encoding: string | undefined;
}

const ZIP_SIGNATURE = 'PK\x03\x04';

export const encodingHint = (encoding: string) =>
  `The file was read as ${encoding}. Choose the encoding that it was saved in: Excel on Windows uses windows-1252.`;

/** The rows below the header of a CSV or xlsx file. */
export async function readTable(source: Source): Promise<Table> {
  const { buffer, byteOffset, byteLength } = source.file;
  const file = Buffer.from(buffer, byteOffset, byteLength);
  const isWorkbook = file.toString('latin1', 0, 4) === ZIP_SIGNATURE;
  const encoding = isWorkbook ? undefined : source.encoding;
  const sheet = encoding ? readCsv(file, encoding) : await readWorkbook(file);
  if (!sheet) {
    throw invalidFile(
      `No header row in the first ${HEADER_SEARCH_ROWS} rows. The file must be CSV or xlsx, with column names such as name, lat and lng.${encoding ? ` ${encodingHint(encoding)}` : ''}`,
    );
  }

  const rows = sheet.rows
    .map((cells, at) => ({ row: at + 1, cells }))
    .slice(sheet.headerIndex + 1)
    .filter(({ cells }) => cells.some(Boolean));
  requireWithin('rows', rows.length);
  return { headers: sheet.rows[sheet.headerIndex] ?? [], rows, encoding };
}
