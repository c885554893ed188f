import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeXlsxFile from 'write-excel-file/node';

const SHEET = 'xl/worksheets/sheet1.xml';

/** A workbook with these rows, and then those that `moreXml` holds. */
export async function workbookOf(rows, moreXml) {
  const parts = unzipSync(await writeXlsxFile(rows).toBuffer());
  const [start, end] = strFromU8(parts[SHEET]).split('</sheetData>');
  const sheet = strToU8(`${start}${moreXml}</sheetData>${end}`);
  return Buffer.from(zipSync({ ...parts, [SHEET]: sheet }, { level: 1 }));
}

/** One asset, and one more cell at this place. */
export const withCellAt = (column, row) =>
  workbookOf(
    [
      ['name', 'lat', 'lng'],
      ['A', 1, 2],
    ],
    `<row r="${row}"><c r="${column}${row}"><v>1</v></c></row>`,
  );
