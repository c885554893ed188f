import {
  type OrgSettings,
  orgSettingsSchema,
  settingsApi,
} from '@fault-tracker/contract/admin';
import { Button, Stack, TagsInput, TextInput } from '@mantine/core';

import { call } from '../../core/api';
import { LeaveGuard } from '../../core/components/leave-guard';
import { Failure, Loaded } from '../../core/components/loaded';
import { Page, Section } from '../../core/components/page';
import { useSchemaForm } from '../../core/forms';
import { useCall, useWrite } from '../../core/queries';

export function SettingsPage() {
  const settings = useCall(settingsApi.get, {}, { gcTime: 0 });
  return (
    <Page
      title="Settings"
      description="Changes reach phones with their next sync."
    >
      <Loaded query={settings}>
        {(stored) => <SettingsForm stored={stored} />}
      </Loaded>
    </Page>
  );
}

function SettingsForm({ stored }: { stored: OrgSettings }) {
  const form = useSchemaForm(orgSettingsSchema, stored);
  const save = useWrite(
    (body: OrgSettings) => call(settingsApi.update, { body }),
    {
      done: 'The settings are saved.',
      inlineError: true,
      onSuccess(saved) {
        form.setValues(saved);
        form.resetDirty(saved);
      },
    },
  );

  return (
    <form noValidate onSubmit={form.onSubmit((values) => save.mutate(values))}>
      <LeaveGuard when={form.isDirty()} />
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
        <Failure error={save.error} />
        <Button type="submit" mr="auto" loading={save.isPending}>
          Save settings
        </Button>
      </Stack>
    </form>
  );
}
