import type { ResponseOf } from '@fault-tracker/contract';
import {
  ASSET_COLUMNS,
  type AssetColumn,
  type assetImportApi,
  type ColumnChoices,
  type ColumnMap,
  REQUIRED_ASSET_COLUMNS,
} from '@fault-tracker/contract/admin';
import { mapValues } from 'es-toolkit';

export type Inspection = ResponseOf<typeof assetImportApi.inspect>;

/** Where one of our fields comes from. */
export type Source = { header: string } | { constant: string };
export type Mapping = Partial<Record<AssetColumn, Source>>;

export const initialMapping = ({ columns }: Inspection): Mapping =>
  mapValues(columns, (header = '') => ({ header }));

export const isRequired = (column: AssetColumn) =>
  REQUIRED_ASSET_COLUMNS.some((required) => required === column);

export function mistakeIn(mapping: Mapping, column: AssetColumn) {
  const source = mapping[column];
  if (!source) return isRequired(column) ? 'Choose a column' : undefined;
  const blank = 'constant' in source && source.constant.trim() === '';
  return blank ? 'Enter the value' : undefined;
}

export const isComplete = (mapping: Mapping) =>
  ASSET_COLUMNS.every((column) => !mistakeIn(mapping, column));

/** The import's `columns` and `values` fields. */
export function fieldsOf(mapping: Mapping) {
  const columns: ColumnChoices = {};
  const values: ColumnMap = {};
  for (const column of ASSET_COLUMNS) {
    const source = mapping[column];
    // Without the null, the server would use a header that it recognises.
    columns[column] = source && 'header' in source ? source.header : null;
    if (source && 'constant' in source) values[column] = source.constant;
  }
  return { columns, values };
}
