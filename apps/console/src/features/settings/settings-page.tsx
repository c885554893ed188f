import {
  type OrgSettings,
  orgSettingsSchema,
  settingsApi,
} from '@fault-tracker/contract/admin';
import { Button, Stack, TagsInput, TextInput } from '@mantine/core';

import { call } from '../../core/api';
import { changesBetween } from '../../core/changes';
import { LeaveGuard } from '../../core/components/leave-guard';
import { Loaded } from '../../core/components/loaded';
import { Page, Section } from '../../core/components/page';
import { SaveFailure } from '../../core/components/save-failure';
import { useSchemaForm } from '../../core/forms';
import { useCall, useWrite } from '../../core/queries';
import { ContactFields } from './contact-fields';

const PAGE = {
  title: 'Settings',
  description: 'Changes reach phones with their next sync.',
};

export function SettingsPage() {
  const settings = useCall(settingsApi.get, {}, { gcTime: 0 });
  return settings.data ? (
    <SettingsForm stored={settings.data} />
  ) : (
    <Page {...PAGE}>
      <Loaded query={settings}>{() => null}</Loaded>
    </Page>
  );
}

function SettingsForm({ stored }: { stored: OrgSettings }) {
  const form = useSchemaForm(orgSettingsSchema, stored);
  const save = useWrite(
    (overrides: { expected?: undefined }) => {
      const changes = changesBetween(form.getInitialValues(), form.getValues());
      return call(settingsApi.update, { body: { ...changes, ...overrides } });
    },
    {
      done: 'The settings are saved.',
      inlineError: true,
      onSuccess(saved) {
        form.setInitialValues(saved);
        form.reset();
      },
    },
  );
  // It stands above the form: a half-typed code becomes a tag when the mouse
  // goes down, which would move a button below it from under the pointer.
  const saveButton = (
    <Button type="submit" loading={save.isPending}>
      Save settings
    </Button>
  );

  return (
    <form noValidate onSubmit={form.onSubmit(() => save.mutate({}))}>
      <LeaveGuard when={form.isDirty()} />
      <Page {...PAGE} actions={saveButton}>
        <SaveFailure
          error={save.error}
          onReplace={() => save.mutate({ expected: undefined })}
        />
        <Stack gap="lg" maw={640}>
          <Section
            title="Support contact"
            description="The app offers it on every alarm and every step of a guide."
          >
            <TextInput
              label="Support phone"
              type="tel"
              {...form.getInputProps('supportPhone')}
            />
            <TextInput
              label="Support e-mail"
              type="email"
              {...form.getInputProps('supportEmail')}
            />
          </Section>
          <ContactFields form={form} />
          <Section title="In the app">
            <TagsInput
              label="Languages"
              description="Tags such as en or fr-CH, for users, guides and documents. The app's own texts are in English, German and French."
              placeholder="Add a tag"
              {...form.getInputProps('languages')}
            />
            <TagsInput
              label="Resolution codes"
              description="A maintainer chooses one to close an alarm. Closed alarms keep a code that is removed."
              placeholder="Add a code"
              {...form.getInputProps('resolutionCodes')}
            />
          </Section>
        </Stack>
      </Page>
    </form>
  );
}
