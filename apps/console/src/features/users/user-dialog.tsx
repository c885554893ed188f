import type { Role } from '@fault-tracker/contract';
import {
  type ManagedUser,
  type PasswordLink,
  userAdminApi,
  type UserProfile,
  userProfileSchema,
} from '@fault-tracker/contract/admin';
import { Checkbox, NativeSelect, SimpleGrid, TextInput } from '@mantine/core';

import { call } from '../../core/api';
import { changesBetween } from '../../core/changes';
import { FormDialog } from '../../core/components/form-dialog';
import { optionsOf } from '../../core/format';
import { useSchemaForm } from '../../core/forms';
import { useLanguageOptions } from '../../core/languages';
import { useWrite } from '../../core/queries';
import { AreaPicker } from './area-picker';

export const ROLE_LABELS: Record<Role, string> = {
  maintainer: 'Maintainer',
  manager: 'Manager',
};

interface Props {
  /** Left out for an invite. */
  user?: ManagedUser;
  onLink: (link: PasswordLink) => void;
  onClose: () => void;
}

export function UserDialog({ user, onLink, onClose }: Props) {
  const languages = useLanguageOptions(...(user ? [user.language] : []));
  const form = useSchemaForm<UserProfile>(userProfileSchema, {
    displayName: user?.displayName ?? '',
    email: user?.email ?? '',
    role: user?.role ?? 'maintainer',
    admin: user?.admin ?? false,
    language: user?.language ?? languages[0]?.value ?? 'en',
    areaIds: user?.areas.map(({ id }) => id) ?? [],
  });
  const save = useWrite(
    async (overrides: { expected?: undefined }) => {
      const values = form.getValues();
      if (!user) return call(userAdminApi.invite, { body: values });
      const body = {
        ...changesBetween(form.getInitialValues(), values),
        ...overrides,
      };
      await call(userAdminApi.update, { params: { id: user.id }, body });
      return undefined;
    },
    {
      inlineError: true,
      onSuccess(link) {
        onClose();
        if (link) onLink(link);
      },
    },
  );

  return (
    <FormDialog
      title={user ? `Edit ${user.displayName}` : 'Invite a user'}
      submitLabel={user ? 'Save' : 'Make invite link'}
      dirty={form.isDirty()}
      write={save}
      onSubmit={form.onSubmit(() => save.mutate({}))}
      onReplace={() => save.mutate({ expected: undefined })}
      onClose={onClose}
    >
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <TextInput
          label="Name"
          data-autofocus
          {...form.getInputProps('displayName')}
        />
        <TextInput
          label="E-mail"
          type="email"
          {...form.getInputProps('email')}
        />
        <NativeSelect
          label="Role"
          data={optionsOf(ROLE_LABELS)}
          {...form.getInputProps('role')}
        />
        <NativeSelect
          label="Language"
          data={languages}
          {...form.getInputProps('language')}
        />
      </SimpleGrid>
      <AreaPicker
        initial={user?.areas ?? []}
        {...form.getInputProps('areaIds')}
      />
      <Checkbox
        label="Administrator"
        description="May use this console"
        {...form.getInputProps('admin', { type: 'checkbox' })}
      />
    </FormDialog>
  );
}
