import {
  accountsApi,
  newPasswordSchema,
  passwordChangeFormSchema,
  WRONG_PASSWORD,
} from '@fault-tracker/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, goBack, Page, showNotice, Text } from '@/core/components';
import { useFailureNotice } from '@/core/failures/use-failure-notice';
import { useServices } from '@/wiring';

import { PasswordField } from './password-field';

const LENGTH = {
  min: newPasswordSchema.minLength,
  max: newPasswordSchema.maxLength,
};

/** It needs a connection: a password is never stored, so it cannot be queued. */
export function ChangePasswordPage() {
  const { t } = useTranslation('auth');
  const { api } = useServices();
  const noticeFailure = useFailureNotice();
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    resolver: zodResolver(passwordChangeFormSchema),
    defaultValues: { currentPassword: '', newPassword: '', repeated: '' },
  });
  const isWrong = formState.errors.currentPassword?.type === WRONG_PASSWORD;

  const submit = handleSubmit(async ({ currentPassword, newPassword }) => {
    const result = await api.call(accountsApi.changePassword, {
      body: { currentPassword, newPassword },
    });
    if (result.isErr() && result.error.reason === WRONG_PASSWORD) {
      setError(
        'currentPassword',
        { type: WRONG_PASSWORD },
        { shouldFocus: true },
      );
    } else if (noticeFailure(result).isOk()) {
      showNotice({ tone: 'success', title: t('change.done') });
      goBack();
    }
  });

  return (
    <Page
      title={t('change.title')}
      footer={
        <Button
          label={t('change.submit')}
          busy={formState.isSubmitting}
          onPress={submit}
        />
      }
    >
      <PasswordField
        control={control}
        name="currentPassword"
        label={t('change.current')}
        invalidMessage={t(isWrong ? 'change.wrong' : 'passwordInvalid')}
        autoComplete="current-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <PasswordField
        control={control}
        name="newPassword"
        label={t('change.new')}
        hint={t('change.newHint', LENGTH)}
        invalidMessage={t('change.newInvalid', LENGTH)}
        autoComplete="new-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('repeated')}
      />
      <PasswordField
        control={control}
        name="repeated"
        label={t('change.repeat')}
        invalidMessage={t('change.differ')}
        autoComplete="new-password"
        enterKeyHint="done"
      />
      <Text variant="detail" muted>
        {t('change.consequence')}
      </Text>
    </Page>
  );
}
