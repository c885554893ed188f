import { Pagination, Table, Text, VisuallyHidden } from '@mantine/core';
import { type Key, type ReactNode, useState } from 'react';

import classes from './data-table.module.css';
import { Empty } from './loaded';

interface Props<Row> {
  label: string;
  rows: readonly Row[];
  rowKey: (row: Row, index: number) => Key;
  /** Each column's cell, by its heading. */
  columns: Record<string, (row: Row) => ReactNode>;
  actions?: (row: Row) => ReactNode;
  empty?: ReactNode;
  /** For a long list that is all in memory. */
  pageSize?: number;
}

export function DataTable<Row>(props: Props<Row>) {
  const { rows, columns, actions, pageSize = rows.length } = props;
  const [chosenPage, setPage] = useState(1);
  if (rows.length === 0) return <Empty>{props.empty}</Empty>;

  const pageCount = Math.ceil(rows.length / pageSize);
  const page = Math.min(chosenPage, pageCount);
  return (
    <>
      <div className={classes.frame}>
        <Table aria-label={props.label}>
          <Table.Thead>
            <Table.Tr c="dimmed" fz="xs">
              {Object.keys(columns).map((heading) => (
                <Table.Th key={heading}>{heading}</Table.Th>
              ))}
              {actions && (
                <Table.Th>
                  <VisuallyHidden>Actions</VisuallyHidden>
                </Table.Th>
              )}
            </Table.Tr>
          </Table.Thead>
          <Table.Tbody>
            {rows
              .slice((page - 1) * pageSize, page * pageSize)
              .map((row, index) => (
                <Table.Tr key={props.rowKey(row, index)}>
                  {Object.entries(columns).map(([heading, cell]) => (
                    <Table.Td key={heading} data-heading={heading}>
                      <div>{cell(row)}</div>
                    </Table.Td>
                  ))}
                  {actions && (
                    <Table.Td>
                      <div className={classes.actions}>{actions(row)}</div>
                    </Table.Td>
                  )}
                </Table.Tr>
              ))}
          </Table.Tbody>
        </Table>
      </div>
      <Pagination
        total={pageCount}
        value={page}
        onChange={setPage}
        withControls={false}
        hideWithOnePage
      />
    </>
  );
}

/** A cell with a name, and a muted line below it. */
export const NameCell = ({
  name,
  note,
}: Record<'name' | 'note', ReactNode>) => (
  <>
    <Text fw={600}>{name}</Text>
    <Text size="xs" c="dimmed">
      {note}
    </Text>
  </>
);
