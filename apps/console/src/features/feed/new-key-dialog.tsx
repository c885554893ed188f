import {
  adminGuidesApi,
  assetAdminApi,
  feedAdminApi,
  newFeedKeySchema,
} from '@fault-tracker/contract/admin';
import { Autocomplete, SimpleGrid, Text, TextInput } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { useState } from 'react';

import { call } from '../../core/api';
import { CopyField } from '../../core/components/copy-field';
import { FormDialog } from '../../core/components/form-dialog';
import { Section } from '../../core/components/page';
import { SecretDialog } from '../../core/components/secret-dialog';
import { useSchemaForm } from '../../core/forms';
import { usePages, useWrite } from '../../core/queries';
import { testCommand } from './test-command';

export function NewKeyDialog({ onClose }: { onClose: () => void }) {
  const form = useSchemaForm(newFeedKeySchema, { name: '' });
  const create = useWrite(
    (body: { name: string }) => call(feedAdminApi.createKey, { body }),
    { inlineError: true },
  );

  if (create.data) {
    const { name, secret } = create.data;
    return (
      <SecretDialog title={`Key for ${name}`} onClose={onClose}>
        <Text>Copy the key now. It is not shown again.</Text>
        <CopyField label="Feed key" value={secret} />
        <TestAlarm secret={secret} />
      </SecretDialog>
    );
  }
  return (
    <FormDialog
      title="New feed key"
      submitLabel="Make the key"
      dirty={form.isDirty()}
      write={create}
      onSubmit={form.onSubmit((values) => create.mutate(values))}
      onClose={onClose}
    >
      <TextInput
        label="Name"
        description="The system that will use it"
        data-autofocus
        {...form.getInputProps('name')}
      />
    </FormDialog>
  );
}

function TestAlarm({ secret }: { secret: string }) {
  const [typedAsset, setAsset] = useState<string>();
  const [typedCode, setCode] = useState<string>();
  const [search] = useDebouncedValue(typedAsset ?? '', 200);
  const assets = usePages(assetAdminApi.search, { search }).data ?? [];
  const guides = usePages(adminGuidesApi.list, {}).data ?? [];
  const codes = guides.map(({ guide }) => guide.faultCode);
  const fault = {
    assetId: typedAsset ?? assets[0]?.id ?? '',
    faultCode: typedCode ?? codes[0] ?? 'TEST',
  };
  const asset = assets.find(({ id }) => id === fault.assetId);

  return (
    <Section
      title="Try it"
      description="The first command raises a real critical alarm, which alerts managers and the area's maintainers. The second clears it."
    >
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <Autocomplete
          label="Asset ID"
          description={asset && `${asset.name} · ${asset.place}`}
          inputWrapperOrder={['label', 'input', 'description']}
          maxLength={100}
          data={assets.map(({ id }) => id)}
          filter={({ options }) => options}
          renderOption={({ option }) =>
            `${assets.find(({ id }) => id === option.value)?.name} · ${option.value}`
          }
          value={fault.assetId}
          onChange={setAsset}
        />
        <Autocomplete
          label="Fault code"
          data={codes}
          value={fault.faultCode}
          onChange={setCode}
        />
      </SimpleGrid>
      <CopyField
        label="Raise a test alarm"
        value={testCommand(location.origin, secret, {
          kind: 'raise',
          ...fault,
          severity: 'critical',
          description: 'Test alarm',
        })}
      />
      <CopyField
        label="Clear it"
        value={testCommand(location.origin, secret, {
          kind: 'clear',
          ...fault,
        })}
      />
    </Section>
  );
}
