import { accountsApi, credentialsSchema } from '@fault-tracker/contract';
import {
  Anchor,
  Button,
  PasswordInput,
  Stack,
  Text,
  TextInput,
} from '@mantine/core';
import { useMutation } from '@tanstack/react-query';

import { call, endSession } from '../../core/api';
import { Failure } from '../../core/components/loaded';
import { useSchemaForm } from '../../core/forms';
import { session } from '../../core/session';
import { EntryPage } from './entry-page';

async function signInAsAdministrator(body: {
  email: string;
  password: string;
}) {
  const started = await call(accountsApi.signIn, { body });
  const { admin, contractActive } = started.user;
  if (admin && contractActive) return session.set(started);
  endSession(started.refreshToken);
  throw new Error(
    contractActive
      ? 'The console is for administrators. Use the app instead.'
      : 'Your organisation has no active licence.',
  );
}

export function SignInPage() {
  const form = useSchemaForm(credentialsSchema, { email: '', password: '' });
  const signIn = useMutation({ mutationFn: signInAsAdministrator });
  return (
    <EntryPage title="Fault Tracker" description="Console for administrators">
      <form noValidate onSubmit={form.onSubmit((body) => signIn.mutate(body))}>
        <Stack>
          <TextInput
            label="E-mail"
            type="email"
            autoComplete="username"
            {...form.getInputProps('email')}
          />
          <PasswordInput
            label="Password"
            autoComplete="current-password"
            {...form.getInputProps('password')}
          />
          <Failure error={signIn.error} />
          <Button type="submit" size="md" loading={signIn.isPending}>
            Sign in
          </Button>
          <Text c="dimmed" ta="center">
            Maintainers and managers sign in to{' '}
            <Anchor href="/" underline="always">
              the app
            </Anchor>
            .
          </Text>
        </Stack>
      </form>
    </EntryPage>
  );
}
