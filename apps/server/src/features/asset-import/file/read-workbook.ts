import { sumBy } from 'es-toolkit';
import readExcelFile from 'read-excel-file/universal';
import { type Entry, fromBufferPromise } from 'yauzl';

import { invalidFile, ProblemError } from '../../../core/problem';
import { findHeader } from './header';
import { cellTextsOf, LAST_ROW, requireWithin } from './limits';

/** The opening tag of a cell that has content, with its column and row. */
const FILLED_CELL =
  /<(?:\w+:)?c\s[^<>]*?\br=["']([A-Z]+)(\d+)["'][^<>]*(?<!\/)>/g;
const LONGEST_TAG = 500;

const columnNumberOf = (letters: string) =>
  [...letters].reduce(
    (number, letter) => number * 26 + parseInt(letter, 36) - 9,
    0,
  );

/** Of the sheets, the one with the best header; undefined when none has one. */
export async function readWorkbook(file: Buffer) {
  try {
    await requireSmallSheets(file);
    const sheets = await readExcelFile(file);
    return findHeader(
      sheets.map(({ data }) => {
        // In place, so that a large sheet is not in memory twice. Until it is
        // copied, a text is a slice that keeps the sheet's whole XML in memory.
        const rows = data as unknown[][];
        rows.forEach((cells, at) => {
          rows[at] = JSON.parse(
            JSON.stringify(cellTextsOf(cells, at + 1)),
          ) as string[];
        });
        return { rows: rows as string[][] };
      }),
    );
  } catch (error) {
    if (error instanceof ProblemError) throw error;
    throw invalidFile('The file is damaged, or is not an xlsx workbook.');
  }
}

/**
 * The reader unpacks everything and fills each sheet up to its farthest cell,
 * so both are measured first, as a stream. yauzl stops at a part that is larger
 * than the archive declares.
 */
async function requireSmallSheets(file: Buffer) {
  const archive = await fromBufferPromise(file, { autoClose: false });
  const parts: Entry[] = [];
  for await (const entry of archive.eachEntry()) parts.push(entry);
  requireWithin(
    'unpackedBytes',
    sumBy(parts, (part) => part.uncompressedSize),
  );

  let cells = 0;
  for (const part of parts) {
    const stream = await archive.openReadStreamPromise(part);
    cells += await countCells(stream, cells);
  }
}

async function countCells(xml: AsyncIterable<Buffer>, cellsBefore: number) {
  let [rows, columns, text] = [0, 0, ''];
  for await (const piece of xml) {
    text = text.slice(-LONGEST_TAG) + piece.toString('latin1');
    for (const [, letters = '', digits = ''] of text.matchAll(FILLED_CELL)) {
      rows = Math.max(rows, Number(digits));
      columns = Math.max(columns, columnNumberOf(letters));
      const subject = `Up to its cell ${letters}${digits}, the workbook`;
      const advice =
        'Delete that cell if it is a stray one, or split the file.';
      requireWithin('columns', columns, subject, advice);
      requireWithin('cells', cellsBefore + rows * columns, subject, advice);
      if (rows > LAST_ROW) requireWithin('rows', rows, subject, advice);
    }
  }
  return rows * columns;
}
