import {
  accountsApi,
  passwordChangeFormSchema,
  WRONG_PASSWORD,
} from '@fault-tracker/contract';
import { PasswordInput, Text } from '@mantine/core';

import { ApiError, call } from '../../core/api';
import { FormDialog } from '../../core/components/form-dialog';
import { useSchemaForm } from '../../core/forms';
import { useWrite } from '../../core/queries';
import { NewPasswordFields } from './new-password-fields';

const isWrongPassword = (error: Error | null) =>
  error instanceof ApiError && error.problem?.reason === WRONG_PASSWORD;

export function ChangePasswordDialog({ onClose }: { onClose: () => void }) {
  const form = useSchemaForm(passwordChangeFormSchema, {
    currentPassword: '',
    newPassword: '',
    repeated: '',
  });
  const write = useWrite(
    ({ currentPassword, newPassword }: typeof form.values) =>
      call(accountsApi.changePassword, {
        body: { currentPassword, newPassword },
      }),
    {
      done: 'Your password is changed.',
      onSuccess: onClose,
      inlineError: true,
    },
  );
  const onError = (error: Error) => {
    if (isWrongPassword(error))
      form.setFieldError(
        'currentPassword',
        'This is not your current password',
      );
  };

  return (
    <FormDialog
      title="Change password"
      submitLabel="Save password"
      write={isWrongPassword(write.error) ? { ...write, error: null } : write}
      onSubmit={form.onSubmit((values) => write.mutate(values, { onError }))}
      onClose={onClose}
    >
      <PasswordInput
        data-autofocus
        label="Current password"
        autoComplete="current-password"
        {...form.getInputProps('currentPassword')}
      />
      <NewPasswordFields form={form} />
      <Text size="sm">
        You stay signed in here. Your other browsers and phones are signed out,
        and get no alerts until you sign in again.
      </Text>
    </FormDialog>
  );
}
