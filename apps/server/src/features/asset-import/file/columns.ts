import {
  ASSET_COLUMNS,
  type AssetColumn,
  type ColumnChoices,
  type ColumnMap,
  REQUIRED_ASSET_COLUMNS,
} from '@fault-tracker/contract/admin';
import { compact } from 'es-toolkit';

import { invalidField, invalidFile } from '../../../core/problem';
import { keyOf } from './cells';

export interface Mapping {
  columns: ColumnChoices;
  values: ColumnMap;
}

const OTHER_NAMES: Partial<Record<AssetColumn, string[]>> = {
  id: ['assetid'],
  name: ['assetname'],
  type: ['assettype'],
  lat: ['latitude'],
  lng: ['longitude', 'lon', 'long'],
  kmPost: ['km'],
  trackSide: ['side'],
};

/** The headers that name one of our columns, in any spelling. */
export function recogniseColumns(headers: string[]): ColumnMap {
  return Object.fromEntries(
    ASSET_COLUMNS.flatMap((column) =>
      [keyOf(column), ...(OTHER_NAMES[column] ?? [])]
        .flatMap((key) => headers.filter((header) => keyOf(header) === key))
        .slice(0, 1)
        .map((header) => [column, header]),
    ),
  );
}

/** `pick` takes our columns' filled cells out of a row. */
export function columnPicker(headers: string[], { columns, values }: Mapping) {
  const mapped = new Set(compact(Object.values(columns)).map(keyOf));
  const sources = {
    ...recogniseColumns(headers.filter((name) => !mapped.has(keyOf(name)))),
    ...columns,
  };
  const missing = REQUIRED_ASSET_COLUMNS.filter(
    (column) => !sources[column] && !values[column],
  );
  if (missing.length > 0) {
    throw invalidFile(
      `No column for ${missing.join(', ')}. ${listHeaders(headers)} Map them with "columns".`,
    );
  }

  const indexes = Object.entries(sources)
    .filter(([column]) => column in columns || !(column in values))
    .flatMap(([column, name]) =>
      name ? [[column, indexOf(headers, column, name)] as const] : [],
    );
  const pick = (cells: string[]) => {
    const picked: Record<string, string> = { ...values };
    for (const [column, index] of indexes) {
      if (cells[index]) picked[column] = cells[index];
    }
    return picked;
  };
  const indexByColumn = new Map(indexes);
  const shareColumn = (first: AssetColumn, second: AssetColumn) =>
    indexByColumn.has(first) &&
    indexByColumn.get(first) === indexByColumn.get(second);
  return { pick, shareColumn };
}

function indexOf(headers: string[], column: string, name: string) {
  const isMatch = headers.includes(name)
    ? (header: string) => header === name
    : (header: string) => keyOf(header) === keyOf(name);
  const index = headers.findIndex(isMatch);
  if (index === -1) {
    throw invalidField(
      `columns.${column}`,
      `no column is called "${name}". ${listHeaders(headers)}`,
    );
  }
  if (index !== headers.findLastIndex(isMatch)) {
    throw invalidFile(
      `Two columns are called "${name}". Rename or remove one.`,
    );
  }
  return index;
}

const listHeaders = (headers: string[]) =>
  `The file has: ${headers.filter(Boolean).join(', ').slice(0, 500)}.`;
