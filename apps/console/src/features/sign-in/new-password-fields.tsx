import { newPasswordSchema } from '@fault-tracker/contract';
import { PasswordInput } from '@mantine/core';

interface Props {
  form: { getInputProps(field: 'newPassword' | 'repeated'): object };
}

export const NewPasswordFields = ({ form }: Props) => (
  <>
    <PasswordInput
      label="New password"
      description={`At least ${newPasswordSchema.minLength} characters`}
      autoComplete="new-password"
      {...form.getInputProps('newPassword')}
    />
    <PasswordInput
      label="Repeat the new password"
      autoComplete="new-password"
      {...form.getInputProps('repeated')}
    />
  </>
);
