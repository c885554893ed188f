import { IMPORT_LIMITS } from '@fault-tracker/contract/admin';
import { sumBy } from 'es-toolkit';

import { ProblemError } from '../../../core/problem';

const UNITS = {
  rows: 'rows',
  columns: 'columns',
  cells: 'cells, counting empty ones',
  rowCharacters: 'characters',
  unpackedBytes: 'bytes once it is unpacked',
};

/** Refuses the file if `subject` has more of something than its limit. */
export function requireWithin(
  limit: keyof typeof UNITS,
  count: number,
  subject = 'The file',
  advice = 'Split the file, or delete what is not needed.',
) {
  if (count <= IMPORT_LIMITS[limit]) return;
  throw new ProblemError(
    'too_large',
    `${subject} has more than ${IMPORT_LIMITS[limit]} ${UNITS[limit]}. ${advice}`,
  );
}

/** The last row of an Excel sheet. Not even empty rows may go on beyond it. */
export const LAST_ROW = 1_048_576;

/** A row's cells as tidy text. */
export function cellTextsOf(cells: unknown[], row: number): string[] {
  const texts = cells.map((cell) => String(cell ?? ''));
  const length = sumBy(texts, (text) => text.length);
  requireWithin('columns', texts.length, `Row ${row}`);
  requireWithin('rowCharacters', length, `Row ${row}`);
  return texts.map(
    (text) => text && text.normalize().replace(/\s+/g, ' ').trim(),
  );
}
