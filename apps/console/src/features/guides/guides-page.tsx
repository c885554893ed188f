import { filterBySearch, partsOf } from '@fault-tracker/contract';
import {
  adminGuidesApi,
  type StoredGuide,
} from '@fault-tracker/contract/admin';
import { Badge, Button, Group, Text, TextInput } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Link } from 'react-router';

import { call } from '../../core/api';
import { ConfirmButton } from '../../core/components/confirm-button';
import { DataTable } from '../../core/components/data-table';
import { Failure, Loaded } from '../../core/components/loaded';
import { Page } from '../../core/components/page';
import { PickFileButton } from '../../core/components/pick-file-button';
import { RowButton, RowLink } from '../../core/components/row-button';
import { languageName } from '../../core/format';
import { useAll } from '../../core/queries';
import { outdatedLanguages, translatedLanguages } from './editing';
import { exportGuides, readGuideFile } from './guide-file';
import { ImportDialog } from './import-dialog';
import { MissingGuides } from './missing-guides';
import { unsaved } from './unsaved';

export function GuidesPage() {
  const guides = useAll(adminGuidesApi.list);
  const read = useMutation({ mutationFn: readGuideFile });
  const all = guides.data ?? [];
  return (
    <Page
      title="Knowledge base"
      description="One guide for each fault code."
      actions={
        <>
          <PickFileButton
            variant="default"
            accept=".json"
            // Without the list, nothing could say which guides a file replaces.
            disabled={!guides.data}
            loading={read.isPending}
            onPick={read.mutate}
          >
            Import JSON
          </PickFileButton>
          <Button
            variant="default"
            disabled={all.length === 0}
            onClick={() =>
              exportGuides(
                'guides',
                all.map(({ guide }) => guide),
              )
            }
          >
            Export all
          </Button>
          <Button component={Link} to="edit">
            {unsaved.read('') ? 'Continue the new guide' : 'New guide'}
          </Button>
        </>
      }
    >
      <Failure error={read.error} />
      <Loaded query={guides}>{(rows) => <GuideTable guides={rows} />}</Loaded>
      <MissingGuides />
      {read.data && (
        <ImportDialog file={read.data} stored={all} onClose={read.reset} />
      )}
    </Page>
  );
}

function GuideTable({ guides }: { guides: StoredGuide[] }) {
  const [search, setSearch] = useState('');
  const rows = filterBySearch(
    guides.map(({ guide }) => guide),
    search,
    ({ faultCode }) => [faultCode],
  );
  return (
    <>
      <TextInput
        type="search"
        aria-label="Search guides"
        placeholder="Search by fault code"
        value={search}
        onChange={(event) => setSearch(event.target.value)}
      />
      <DataTable
        label="Guides"
        rows={rows}
        rowKey={(guide) => guide.faultCode}
        pageSize={50}
        empty={
          search
            ? 'No guide matches.'
            : 'No guides yet. Write one, or import some.'
        }
        columns={{
          'Fault code': ({ faultCode, example }) => (
            <Group gap="xs">
              <Text fw={600}>{faultCode}</Text>
              {example && <Badge color="gray">Example</Badge>}
              {unsaved.read(faultCode) && (
                <Badge color="orange">Unsaved changes</Badge>
              )}
            </Group>
          ),
          Steps: (guide) => guide.nodes.length,
          'Corrective actions': (guide) => guide.actions.length,
          Translations: (guide) => (
            <Group gap="xs">
              {translatedLanguages(guide).map(languageName).join(', ')}
              {outdatedLanguages(partsOf(guide)).map((language) => (
                <Badge key={language} color="orange">
                  {languageName(language)} outdated
                </Badge>
              ))}
            </Group>
          ),
        }}
        actions={(guide) => (
          <>
            <RowLink
              to={`edit?${new URLSearchParams({ faultCode: guide.faultCode })}`}
            >
              Edit
            </RowLink>
            <RowLink
              to={`edit?${new URLSearchParams({ copyOf: guide.faultCode })}`}
            >
              Duplicate
            </RowLink>
            <RowButton onClick={() => exportGuides(guide.faultCode, [guide])}>
              Export
            </RowButton>
            <ConfirmButton
              label="Delete"
              question={`Delete the guide for ${guide.faultCode}?`}
              consequence="Alarms with this fault code then have no guided fix. Paths saved in the logbook stay."
              action={async () => {
                const { faultCode } = guide;
                await call(adminGuidesApi.remove, { params: { faultCode } });
                unsaved.drop(faultCode);
              }}
            />
          </>
        )}
      />
    </>
  );
}
