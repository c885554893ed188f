import type { MmsType } from '@fault-tracker/contract';
import { mmsApi, type MmsSettings } from '@fault-tracker/contract/admin';
import {
  Alert,
  Button,
  Group,
  List,
  NativeSelect,
  PasswordInput,
  Stack,
  TextInput,
  type TextInputProps,
} from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { call } from '../../core/api';
import { LeaveGuard } from '../../core/components/leave-guard';
import { Failure, Loaded } from '../../core/components/loaded';
import { Page } from '../../core/components/page';
import { SaveFailure } from '../../core/components/save-failure';
import { optionsOf } from '../../core/format';
import { useSchemaForm } from '../../core/forms';
import { useCall, useWrite } from '../../core/queries';
import { formSchema, orderValuesOf, valuesOf } from './maintenance-system-form';
import { WorkOrderFields } from './work-order-fields';

const SYSTEMS: Record<MmsType, string> = {
  none: 'None',
  adapterA: 'IBM Maximo',
  adapterB: 'SAP Plant Maintenance',
};

export function MaintenanceSystemPage() {
  const settings = useCall(mmsApi.get, {}, { gcTime: 0 });
  return (
    <Page
      title="Maintenance system"
      description="Each closed alarm becomes one work order there."
    >
      <Loaded query={settings}>
        {(stored) => <ConnectionForm stored={stored} />}
      </Loaded>
    </Page>
  );
}

function ConnectionForm({ stored }: { stored: MmsSettings }) {
  const form = useSchemaForm(formSchema, valuesOf(stored));
  const { type, baseUrl } = form.values;
  // `stored` may be fetched again, while the form keeps what it began with.
  const [initial, setInitial] = useState(stored);
  const input = () => formSchema.parse(form.values);
  const test = useMutation({
    mutationFn: (_tested: object) => call(mmsApi.test, { body: input() }),
  });
  const save = useWrite(
    (expected: MmsSettings | undefined) =>
      call(mmsApi.set, { body: { ...input(), expected } }),
    {
      done: 'The maintenance system is saved.',
      inlineError: true,
      onSuccess(saved) {
        setInitial(saved);
        form.setValues(valuesOf(saved));
        form.resetDirty(valuesOf(saved));
      },
    },
  );
  const keepsSecret =
    stored.type !== 'none' &&
    stored.type === type &&
    stored.baseUrl === baseUrl;
  const secret = {
    autoComplete: 'new-password',
    description: keepsSecret && 'Leave empty to keep the stored one.',
  };

  return (
    <form noValidate onSubmit={form.onSubmit(() => save.mutate(initial))}>
      <LeaveGuard when={form.isDirty()} />
      <Stack maw={640}>
        <NativeSelect
          label="System"
          data={optionsOf(SYSTEMS)}
          value={type as MmsType}
          onChange={({ currentTarget }) => {
            const chosen = currentTarget.value as MmsType;
            form.setValues({ type: chosen, ...orderValuesOf(chosen) });
          }}
        />
        {type !== 'none' && (
          <AddressField
            placeholder={`https://host${type === 'adapterA' ? '/maximo' : ''}`}
            {...form.getInputProps('baseUrl')}
          />
        )}
        {type === 'adapterA' && (
          <>
            <TextInput label="Site ID" {...form.getInputProps('siteId')} />
            <PasswordInput
              label="API key"
              {...secret}
              {...form.getInputProps('apiKey')}
            />
          </>
        )}
        {type === 'adapterB' && (
          <>
            <TextInput
              label="User name"
              autoComplete="off"
              {...form.getInputProps('username')}
            />
            <PasswordInput
              label="Password"
              {...secret}
              {...form.getInputProps('password')}
            />
            <TextInput
              label="Client (optional)"
              {...form.getInputProps('client')}
            />
            <TextInput
              label="Time zone"
              description="The zone in which SAP reads times of day, such as Europe/Berlin."
              {...form.getInputProps('timeZone')}
            />
          </>
        )}
        {type !== 'none' && <WorkOrderFields form={form} />}
        {test.variables === form.values && (
          <>
            <Failure error={test.error} />
            {test.data?.ok && (
              <Alert color="blue" title="Signing in and searching work">
                The test creates nothing. Close one alarm to find out the rest:
                <List size="sm" mt="xs">
                  {test.data.unproven.map((line) => (
                    <List.Item key={line}>{line}</List.Item>
                  ))}
                </List>
              </Alert>
            )}
            {test.data?.ok === false && (
              <Alert color="red" title="The connection failed">
                {test.data.detail}
              </Alert>
            )}
          </>
        )}
        <SaveFailure
          error={save.error}
          onReplace={() => form.onSubmit(() => save.mutate(undefined))()}
        />
        <Group gap="xs">
          <Button type="submit" loading={save.isPending}>
            Save
          </Button>
          {type !== 'none' && (
            <Button
              variant="default"
              loading={test.isPending}
              onClick={() => form.onSubmit(() => test.mutate(form.values))()}
            >
              Test the connection
            </Button>
          )}
        </Group>
      </Stack>
    </form>
  );
}

function AddressField(props: TextInputProps) {
  const hosts = useCall(mmsApi.allowedHosts, {}).data?.hosts;
  return (
    <TextInput
      label="Address"
      type="url"
      description={
        hosts &&
        `Allowed hosts: ${hosts.join(', ') || 'none yet'}. Whoever runs the server lists them in MMS_ALLOWED_HOSTS.`
      }
      {...props}
    />
  );
}
