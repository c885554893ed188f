import { MAX_CONTACTS, type OrgSettings } from '@fault-tracker/contract/admin';
import { Button, CloseButton, Group, TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';

import { Section } from '../../core/components/page';

export function ContactFields({
  form,
}: {
  form: UseFormReturnType<OrgSettings>;
}) {
  const { contacts } = form.getValues();
  return (
    <Section
      title="Further numbers"
      description="Whom else a guide says to call. The app offers them beside the support contact, also offline."
    >
      {contacts.map((_, index) => (
        <Group
          key={index}
          role="group"
          aria-label={`Number ${index + 1}`}
          align="start"
          gap="xs"
        >
          <TextInput
            flex="1 1 10rem"
            label="Name"
            placeholder="Such as Signaller"
            {...form.getInputProps(`contacts.${index}.label`)}
          />
          <TextInput
            flex="1 1 10rem"
            label="Phone"
            type="tel"
            {...form.getInputProps(`contacts.${index}.phone`)}
          />
          <CloseButton
            mt="xl"
            aria-label={`Remove number ${index + 1}`}
            onClick={() => form.removeListItem('contacts', index)}
          />
        </Group>
      ))}
      {contacts.length < MAX_CONTACTS && (
        <Button
          variant="default"
          mr="auto"
          onClick={() =>
            form.insertListItem('contacts', { label: '', phone: '' })
          }
        >
          Add a number
        </Button>
      )}
    </Section>
  );
}
