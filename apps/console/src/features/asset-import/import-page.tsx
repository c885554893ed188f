import { assetImportApi, IMPORT_LIMITS } from '@fault-tracker/contract/admin';
import { Button, Group, List, Stepper, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Link } from 'react-router';

import { call } from '../../core/api';
import { Failure } from '../../core/components/loaded';
import { Page } from '../../core/components/page';
import { PickFileButton } from '../../core/components/pick-file-button';
import { assertFits } from '../../core/files';
import { countOf, formatMegabytes, formatNumber } from '../../core/format';
import { useWrite } from '../../core/queries';
import { ImportOutcome, ImportProgress } from './import-outcome';
import {
  fieldsOf,
  initialMapping,
  type Inspection,
  isComplete,
  type Mapping,
} from './mapping';
import { MappingForm } from './mapping-form';

interface Chosen {
  file: File;
  inspection: Inspection;
}

async function inspectFile(file: File): Promise<Chosen> {
  assertFits(file, IMPORT_LIMITS.bytes);
  return {
    file,
    inspection: await call(assetImportApi.inspect, { upload: { file } }),
  };
}

export function ImportPage() {
  const inspect = useMutation({ mutationFn: inspectFile });
  const chosen = inspect.data;
  return (
    <Page
      title="Import assets"
      backTo="/equipment"
      description={
        chosen &&
        `${chosen.file.name} · ${countOf(chosen.inspection.rowCount, 'row')}`
      }
    >
      {chosen ? (
        <FileImport {...chosen} onRestart={inspect.reset} />
      ) : (
        <>
          <Steps active={0} />
          <List spacing={4}>
            <List.Item>
              CSV or Excel (.xlsx), up to {formatNumber(IMPORT_LIMITS.rows)}{' '}
              rows and {formatMegabytes(IMPORT_LIMITS.bytes)}.
            </List.Item>
            <List.Item>
              One row for each asset, with at least a name, a latitude and a
              longitude. The headers can be your own.
            </List.Item>
            <List.Item>
              A second import updates and never doubles. Live status, and what
              the file has no column for, stay as they are.
            </List.Item>
          </List>
          <Failure error={inspect.error} />
          <Group>
            <PickFileButton
              accept=".csv,.tsv,.txt,.xlsx"
              loading={inspect.isPending}
              onPick={inspect.mutate}
            >
              Choose a file
            </PickFileButton>
          </Group>
        </>
      )}
    </Page>
  );
}

const Steps = ({ active }: { active: number }) => (
  <Stepper active={active} size="sm">
    {['File', 'Columns', 'Preview', 'Import'].map((label) => (
      <Stepper.Step key={label} label={label} />
    ))}
  </Stepper>
);

function FileImport(props: Chosen & { onRestart: () => void }) {
  const { file, inspection, onRestart } = props;
  const [mapping, setMapping] = useState<Mapping>(initialMapping(inspection));
  const [tried, setTried] = useState(false);
  const send = (dryRun: boolean) =>
    call(assetImportApi.run, {
      upload: { file, fields: { ...fieldsOf(mapping), dryRun } },
    });
  const preview = useMutation({ mutationFn: () => send(true) });
  const run = useWrite(() => send(false), { inlineError: true });

  if (run.data) {
    return (
      <>
        <Steps active={4} />
        <ImportOutcome
          title="The import is finished"
          result={run.data}
          rowCount={inspection.rowCount}
        >
          <Button variant="default" onClick={onRestart}>
            Import another file
          </Button>
          <Button component={Link} to="/equipment">
            Show the assets
          </Button>
        </ImportOutcome>
      </>
    );
  }
  if (run.isPending) {
    return (
      <>
        <Steps active={3} />
        <ImportProgress />
      </>
    );
  }
  if (preview.data) {
    const changes = preview.data.created + preview.data.updated;
    return (
      <>
        <Steps active={2} />
        <Failure error={run.error} />
        <ImportOutcome
          title="Preview: nothing is stored yet"
          result={preview.data}
          rowCount={inspection.rowCount}
        >
          <Button
            variant="default"
            onClick={() => {
              preview.reset();
              run.reset();
            }}
          >
            Back to the columns
          </Button>
          <Button disabled={changes === 0} onClick={() => run.mutate()}>
            Import {countOf(changes, 'asset')}
          </Button>
        </ImportOutcome>
      </>
    );
  }
  return (
    <>
      <Steps active={1} />
      <MappingForm
        inspection={inspection}
        mapping={mapping}
        showMistakes={tried}
        disabled={preview.isPending}
        onChange={setMapping}
      />
      <Failure error={preview.error} />
      <Group gap="xs">
        <Button variant="default" onClick={onRestart}>
          Choose another file
        </Button>
        <Button
          loading={preview.isPending}
          onClick={() =>
            isComplete(mapping) ? preview.mutate() : setTried(true)
          }
        >
          Preview
        </Button>
        {tried && !isComplete(mapping) && (
          <Text c="red">Fill in the marked fields first.</Text>
        )}
      </Group>
    </>
  );
}
