import { assetImportApi } from '@fault-tracker/contract/admin';
import { Button, Group, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { Link } from 'react-router';

import { call } from '../../core/api';
import { Failure } from '../../core/components/loaded';
import { countOf } from '../../core/format';
import { useWrite } from '../../core/queries';
import { UncoveredAssets } from '../assets/uncovered-assets';
import { DecodedSamples } from './encoding-choice';
import { ImportOutcome, ImportProgress } from './import-outcome';
import { fieldsOf, type Inspection, isComplete, type Mapping } from './mapping';
import { MappingForm } from './mapping-form';
import { Steps } from './steps';

interface Props {
  file: File;
  encoding: string;
  inspection: Inspection;
  /** The control for choosing the encoding. */
  encodingChoice: ReactNode;
  mapping: Mapping;
  onMapping: (mapping: Mapping) => void;
  onRestart: () => void;
}

export function FileImport(props: Props) {
  const { file, encoding, inspection, mapping, onRestart } = props;
  const [tried, setTried] = useState(false);
  const send = (dryRun: boolean) =>
    call(assetImportApi.run, {
      upload: { file, fields: { ...fieldsOf(mapping), encoding, dryRun } },
    });
  const preview = useMutation({ mutationFn: () => send(true) });
  const run = useWrite(() => send(false), { inlineError: true });

  if (run.data) {
    return (
      <>
        <Steps active={4} />
        <UncoveredAssets />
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
      {inspection.decoding && props.encodingChoice}
      <DecodedSamples decoding={inspection.decoding} />
      <MappingForm
        inspection={inspection}
        mapping={mapping}
        showMistakes={tried}
        disabled={preview.isPending}
        onChange={props.onMapping}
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
