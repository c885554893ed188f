import { assetImportApi, IMPORT_LIMITS } from '@fault-tracker/contract/admin';
import { Group, List } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { call } from '../../core/api';
import { Failure } from '../../core/components/loaded';
import { Page } from '../../core/components/page';
import { PickFileButton } from '../../core/components/pick-file-button';
import { assertFits } from '../../core/files';
import { countOf, formatMegabytes, formatNumber } from '../../core/format';
import { FileImport } from './file-import';
import { initialMapping, type Mapping } from './mapping';
import { Steps } from './steps';

async function inspectFile(file: File) {
  assertFits(file, IMPORT_LIMITS.bytes);
  return {
    file,
    inspection: await call(assetImportApi.inspect, { upload: { file } }),
  };
}

export function ImportPage() {
  const inspect = useMutation({ mutationFn: inspectFile });
  const chosen = inspect.data;
  // By file name and headers, so that a corrected file need not be mapped again.
  const [mappings, setMappings] = useState<Record<string, Mapping>>({});
  const key = JSON.stringify([chosen?.file.name, chosen?.inspection.headers]);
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
        <FileImport
          {...chosen}
          mapping={mappings[key] ?? initialMapping(chosen.inspection)}
          onMapping={(mapping) => setMappings({ ...mappings, [key]: mapping })}
          onRestart={inspect.reset}
        />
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
