import { Group, Pagination, Table, Text, VisuallyHidden } from '@mantine/core';
import { type Key, type ReactNode, useState } from 'react';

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
      <Table.ScrollContainer
        minWidth={640}
        type="native"
        pos="relative"
        tabIndex={0}
      >
        <Table aria-label={props.label} style={{ overflowWrap: 'break-word' }}>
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
                    <Table.Td key={heading} maw={480}>
                      {cell(row)}
                    </Table.Td>
                  ))}
                  {actions && (
                    <Table.Td>
                      <Group gap={4} justify="end" wrap="nowrap">
                        {actions(row)}
                      </Group>
                    </Table.Td>
                  )}
                </Table.Tr>
              ))}
          </Table.Tbody>
        </Table>
      </Table.ScrollContainer>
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
