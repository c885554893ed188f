import { newPasswordFormSchema } from '@fault-tracker/contract';
import { passwordLinkApi } from '@fault-tracker/contract/admin';
import { Alert, Button, Stack, TextInput } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { Link, useLocation } from 'react-router';

import { ApiError, call } from '../../core/api';
import { Failure, Loaded } from '../../core/components/loaded';
import { useSchemaForm } from '../../core/forms';
import { useCall } from '../../core/queries';
import { EntryPage } from './entry-page';
import { NewPasswordFields } from './new-password-fields';

/** Opens the installed app's Sign-in with this server and user filled in. */
const phoneAppLink = (email: string) =>
  `faulttracker://sign-in?${new URLSearchParams({ server: location.origin, email })}`;

export function SetPasswordPage() {
  // The token is in the fragment, which no server or proxy logs.
  const token = useLocation().hash.slice(1) || 'missing';
  const link = useCall(
    passwordLinkApi.inspect,
    { body: { token } },
    { staleTime: Infinity },
  );
  return (
    <EntryPage title="Set your password" description={link.data?.organisation}>
      {link.error instanceof ApiError &&
      link.error.problem?.code === 'not_found' ? (
        <Failure error={link.error} />
      ) : (
        <Loaded query={link}>
          {(account) => <PasswordForm key={token} token={token} {...account} />}
        </Loaded>
      )}
    </EntryPage>
  );
}

function PasswordForm(props: { token: string; email: string; admin: boolean }) {
  const { token, email, admin } = props;
  const form = useSchemaForm(newPasswordFormSchema, {
    newPassword: '',
    repeated: '',
  });
  const redeem = useMutation({
    mutationFn: (password: string) =>
      call(passwordLinkApi.redeem, { body: { token, password } }),
  });

  if (redeem.isSuccess) {
    return (
      <Stack>
        <Alert color="green" title="Your password is set">
          Sign in as {email}. The server address is {location.origin}
        </Alert>
        <Button component="a" href={phoneAppLink(email)} size="md">
          Open the phone app
        </Button>
        <Button component="a" href="/" size="md" variant="default">
          Open the app in this browser
        </Button>
        {admin && (
          <Button component={Link} to="/" size="md" variant="default">
            Open the console
          </Button>
        )}
      </Stack>
    );
  }
  return (
    <form
      noValidate
      onSubmit={form.onSubmit(({ newPassword }) => redeem.mutate(newPassword))}
    >
      <Stack>
        <TextInput
          label="E-mail"
          autoComplete="username"
          value={email}
          readOnly
        />
        <NewPasswordFields form={form} />
        <Failure error={redeem.error} />
        <Button type="submit" size="md" loading={redeem.isPending}>
          Set password
        </Button>
      </Stack>
    </form>
  );
}
