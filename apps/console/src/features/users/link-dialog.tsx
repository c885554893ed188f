import type { PasswordLink } from '@fault-tracker/contract/admin';
import { Text } from '@mantine/core';
import { useHref } from 'react-router';

import { CopyField } from '../../core/components/copy-field';
import { SecretDialog } from '../../core/components/secret-dialog';
import { formatTime } from '../../core/format';

export function LinkDialog(props: { link: PasswordLink; onClose: () => void }) {
  const { user, token, expiresAt } = props.link;
  const path = useHref({ pathname: '/set-password', hash: token });
  return (
    <SecretDialog
      title={`Link for ${user.displayName}`}
      onClose={props.onClose}
    >
      <Text>
        Send this link to {user.email} yourself. It sets their password once,
        works until {formatTime(expiresAt)}, and is not shown again.
      </Text>
      <CopyField label="One-time link" value={location.origin + path} />
    </SecretDialog>
  );
}
