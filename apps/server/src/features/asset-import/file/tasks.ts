import { chunk } from 'es-toolkit';

import { type Mapping, recogniseColumns } from './columns';
import { readDrafts } from './draft';
import { readTable, type Source } from './read-table';

const SAMPLES = 5;
const ROWS_PER_PACK = 1000;

/** The first few texts by which a person can see whether the encoding is right. */
function accentedAmong(rows: Iterable<string[]>) {
  const found = new Set<string>();
  for (const cells of rows) {
    for (const cell of cells) {
      if (/[^ -~]/.test(cell)) found.add(cell.slice(0, 200));
      if (found.size === SAMPLES) return [...found];
    }
  }
  return [...found];
}

async function openFile(source: Source) {
  const table = await readTable(source);
  const all = [table.headers, ...table.rows.map(({ cells }) => cells)];
  const { encoding } = table;
  return {
    table,
    decoding: encoding ? { encoding, samples: accentedAmong(all) } : null,
  };
}

export async function inspectAssetFile(source: Source) {
  const { table, decoding } = await openFile(source);
  return {
    headers: table.headers,
    sampleRows: table.rows.slice(0, SAMPLES).map(({ cells }) => cells),
    rowCount: table.rows.length,
    columns: recogniseColumns(table.headers),
    decoding,
  };
}

/** Each pack is a JSON array of `DraftRow`, which the main thread parses when it has time. */
export async function readAssetFile(input: Source & Mapping) {
  const { table, decoding } = await openFile(input);
  const { drafts, rejected } = readDrafts(table, input);
  const packs = chunk(drafts, ROWS_PER_PACK).map((rows) => `[${rows.join()}]`);
  return { packs, rejected, decoding };
}
