import { credentialsSchema } from '@fault-tracker/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { Button, Column, FormTextField, Row, Text } from '@/core/components';
import type { Failure } from '@/core/failures';
import { useServerUrl } from '@/core/session';
import { useServices } from '@/wiring';

import { PasswordField } from './password-field';
import { SignInFailure } from './sign-in-failure';
import { SignInFrame } from './sign-in-frame';

const formSchema = credentialsSchema.extend({
  serverUrl: z.string().trim().min(1),
});

interface SignInFormProps {
  /** Why the server ended the last session, if it did. */
  reason: Failure | null;
  /** What an invitation's link fills in. */
  invitation: { serverUrl: string; email: string } | undefined;
}

export function SignInForm({ reason, invitation }: SignInFormProps) {
  const { t } = useTranslation('auth');
  const { session } = useServices();
  const serverUrl = useServerUrl();
  const [failure, setFailure] = useState(reason);
  // Anyone can write a link, so its server is shown for the user to check.
  const isServerFromLink = !!invitation && invitation.serverUrl !== serverUrl;
  const [editsServer, setEditsServer] = useState(
    !serverUrl || isServerFromLink,
  );
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { serverUrl, email: '', password: '', ...invitation },
  });

  const submit = handleSubmit(async (values) => {
    setFailure(null);
    const result = await session.signIn(values);
    if (result.isOk()) return;
    if (result.error.kind !== 'invalidAddress') return setFailure(result.error);
    setEditsServer(true);
    setError('serverUrl', { type: 'validate' });
  });

  return (
    <SignInFrame>
      <FormTextField
        control={control}
        name="email"
        label={t('email')}
        invalidMessage={t('emailInvalid')}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('password')}
        invalidMessage={t('passwordInvalid')}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => void submit()}
      />
      {editsServer ? (
        <FormTextField
          control={control}
          name="serverUrl"
          label={t('server')}
          hint={t(isServerFromLink ? 'serverFromLink' : 'serverHint')}
          invalidMessage={t('serverInvalid')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={() => void submit()}
        />
      ) : (
        <Row wrap style={{ justifyContent: 'space-between' }}>
          <Column style={{ flexShrink: 1 }}>
            <Text variant="detail" strong muted>
              {t('server')}
            </Text>
            <Text variant="detail">{serverUrl}</Text>
          </Column>
          <Button
            compact
            variant="plain"
            label={t('changeServer')}
            onPress={() => setEditsServer(true)}
          />
        </Row>
      )}
      {failure && <SignInFailure failure={failure} />}
      <Button
        label={t('signIn')}
        busy={formState.isSubmitting}
        onPress={submit}
      />
    </SignInFrame>
  );
}
