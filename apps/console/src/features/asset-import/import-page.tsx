import {
  assetImportApi,
  DEFAULT_ENCODING,
  IMPORT_LIMITS,
} from '@fault-tracker/contract/admin';
import { Group, List } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { call } from '../../core/api';
import { Failure } from '../../core/components/loaded';
import { Page } from '../../core/components/page';
import { PickFileButton } from '../../core/components/pick-file-button';
import { assertFits } from '../../core/files';
import { countOf, formatMegabytes, formatNumber } from '../../core/format';
import { EncodingChoice } from './encoding-choice';
import { FileImport } from './file-import';
import { initialMapping, type Mapping } from './mapping';
import { Steps } from './steps';

async function inspectFile(source: { file: File; encoding: string }) {
  const { file, encoding } = source;
  assertFits(file, IMPORT_LIMITS.bytes);
  const upload = { file, fields: { encoding } };
  const inspection = await call(assetImportApi.inspect, { upload });
  return { ...source, inspection };
}

export function ImportPage() {
  const inspect = useMutation({ mutationFn: inspectFile });
  const chosen = inspect.data;
  const [encoding, setEncoding] = useState(DEFAULT_ENCODING);
  const encodingChoice = (
    <EncodingChoice
      value={encoding}
      disabled={inspect.isPending}
      onChange={(next) => {
        setEncoding(next);
        if (inspect.variables)
          inspect.mutate({ ...inspect.variables, encoding: next });
      }}
    />
  );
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
          encodingChoice={encodingChoice}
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
              A second import updates the assets that it finds by ID. Without
              IDs it goes by name and position, so a renamed asset is added
              anew. Live status, and what the file has no column for, stay as
              they are.
            </List.Item>
          </List>
          {encodingChoice}
          <Failure error={inspect.error} />
          <Group>
            <PickFileButton
              accept=".csv,.tsv,.txt,.xlsx"
              loading={inspect.isPending}
              onPick={(file) => inspect.mutate({ file, encoding })}
            >
              Choose a file
            </PickFileButton>
          </Group>
        </>
      )}
    </Page>
  );
}
