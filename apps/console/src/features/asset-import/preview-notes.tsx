import type { ImportResult, RowNote } from '@fault-tracker/contract/admin';
import { Text } from '@mantine/core';

import { DataTable } from '../../core/components/data-table';
import { Section } from '../../core/components/page';
import { countOf } from '../../core/format';

interface RowNotesProps {
  title: string;
  description: string;
  notes: RowNote[];
}

export const RowNotes = ({ title, description, notes }: RowNotesProps) =>
  notes.length > 0 && (
    <Section title={title} description={description}>
      <DataTable
        label={title}
        rows={notes}
        rowKey={(_, index) => index}
        pageSize={50}
        columns={{ Row: ({ row }) => row, Reason: ({ detail }) => detail }}
      />
    </Section>
  );

/** What an import would do besides storing its rows. */
export const PreviewNotes = ({
  areaChanges,
  nearMatches,
}: NonNullable<ImportResult['preview']>) => (
  <>
    {areaChanges.length > 0 && (
      <Section
        title="Who is affected"
        description="Areas follow their assets when a part of the tree is renamed or moved. Assets that join another existing area go to those who cover it."
      >
        <DataTable
          label="Who is affected"
          rows={areaChanges}
          rowKey={(_, index) => index}
          pageSize={50}
          columns={{
            Name: ({ name }) => name,
            'Area that is emptied': ({ emptied }) => emptied.join(', '),
            'New area': ({ gained }) => gained.join(', '),
            'No longer covers': ({ assetsLost }) =>
              assetsLost > 0 && (
                <Text c="red">{countOf(assetsLost, 'asset')}</Text>
              ),
          }}
        />
      </Section>
    )}
    <RowNotes
      title="Rows near a stored asset"
      description="These rows have no ID, so they are matched by name and position. Check them."
      notes={nearMatches}
    />
  </>
);
