import { isUtf8 } from 'node:buffer';
import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';

import { IMPORT_LIMITS } from '@fault-tracker/contract/admin';
import { CsvError, parse } from 'csv-parse';
import { decodeBuffer } from 'encoding-sniffer';
import { unzipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';

import { invalidFile, ProblemError } from '../../core/problem';
import { findHeader, HEADER_SEARCH_ROWS } from './header';

export interface Table {
  headers: string[];
  /** `row` counts as a spreadsheet does. Empty rows are left out. */
  rows: { row: number; cells: string[] }[];
}

const SEPARATORS = [',', ';', '\t', '|'];
const SLICE_BYTES = 64 * 1024;
const MAX_UNPACKED_BYTES = 200 * 1024 * 1024;
const ZIP_SIGNATURE = 'PK\x03\x04';

/** The rows below the header of a CSV or xlsx file. */
export async function readTable(file: Buffer): Promise<Table> {
  const isWorkbook = file.toString('latin1', 0, 4) === ZIP_SIGNATURE;
  const sheet = await (isWorkbook ? readWorkbook(file) : readCsv(file));
  if (!sheet) {
    throw invalidFile(
      `No header row in the first ${HEADER_SEARCH_ROWS} rows. The file must be CSV or xlsx, with column names such as name, lat and lng.`,
    );
  }

  const table: Table = { headers: [], rows: [] };
  let row = 0;
  for await (const cells of sheet.allRows) {
    if (row++ === sheet.headerIndex) table.headers = cells;
    if (row <= sheet.headerIndex + 1 || !cells.some(Boolean)) continue;
    if (table.rows.push({ row, cells }) > IMPORT_LIMITS.rows) {
      throw new ProblemError(
        'too_large',
        `The file has more than ${IMPORT_LIMITS.rows} rows. Split it.`,
      );
    }
  }
  return table;
}

async function readCsv(file: Buffer) {
  const defaultEncoding = isUtf8(file) ? 'UTF-8' : 'windows-1252';
  const text = Buffer.from(decodeBuffer(file, { defaultEncoding }));
  const readings = await Promise.all(
    SEPARATORS.map(async (separator) => ({
      rows: await firstRows(text, separator),
      allRows: csvRows(text, separator),
    })),
  );
  return findHeader(readings);
}

/** With the wrong separator, quotes may not pair up; that is not an error. */
async function firstRows(text: Buffer, separator: string) {
  const rows: string[][] = [];
  const start = text.subarray(0, SLICE_BYTES);
  for await (const cells of csvRows(start, separator, true)) {
    if (rows.push(cells) === HEADER_SEARCH_ROWS) break;
  }
  return rows;
}

async function* csvRows(text: Buffer, delimiter: string, lenient = false) {
  const records: AsyncIterable<string[]> = Readable.from(slices(text)).pipe(
    parse({
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      ltrim: true,
      relax_column_count: true,
      relax_quotes: true,
      skip_records_with_error: lenient,
    }),
  );
  try {
    let row = 0;
    for await (const record of records) {
      row += 1;
      if (!lenient && record.some((cell) => swallowsRows(cell, delimiter))) {
        throw invalidFile(`Row ${row} opens a quote that it does not close.`);
      }
      yield record.map(cellText);
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw invalidFile(`The file is not valid CSV. ${error.message}`);
  }
}

/** The parser keeps the opening quote of a cell whose quotes do not pair up. */
const swallowsRows = (cell: string, delimiter: string) =>
  cell.startsWith('"') && /[\r\n]/.test(cell) && cell.includes(delimiter);

/** Other requests get their turn between the slices. */
async function* slices(text: Buffer) {
  for (let start = 0; start < text.length; start += SLICE_BYTES) {
    yield text.subarray(start, start + SLICE_BYTES);
    await setImmediate();
  }
}

async function readWorkbook(file: Buffer) {
  try {
    refuseHugeWorkbook(file);
    const sheets = await readExcelFile(file);
    return findHeader(
      sheets.map(({ data }) => {
        const rows = data.map((cells) => cells.map(cellText));
        return { rows, allRows: rows };
      }),
    );
  } catch (error) {
    if (error instanceof ProblemError) throw error;
    throw invalidFile('The file is damaged, or is not an xlsx workbook.');
  }
}

function refuseHugeWorkbook(file: Buffer) {
  let unpackedBytes = 0;
  unzipSync(file, {
    filter({ originalSize }) {
      unpackedBytes += originalSize;
      return false;
    },
  });
  if (unpackedBytes > MAX_UNPACKED_BYTES) {
    throw new ProblemError(
      'too_large',
      'The workbook unpacks to more than 200 MB. Split it, or save it as CSV.',
    );
  }
}

const cellText = (cell: unknown) =>
  String(cell ?? '')
    .normalize()
    .replace(/\s+/g, ' ')
    .trim();
