import type { PasswordLink } from '@fault-tracker/contract/admin';
import { Button, Modal, Stack, Text } from '@mantine/core';
import { useHref } from 'react-router';

import { CopyField } from '../../core/components/copy-field';
import { formatTime } from '../../core/format';

export function LinkDialog(props: { link: PasswordLink; onClose: () => void }) {
  const { user, token, expiresAt } = props.link;
  const path = useHref({ pathname: '/set-password', hash: token });
  return (
    <Modal
      opened
      size="lg"
      title={`Link for ${user.displayName}`}
      closeOnClickOutside={false}
      onClose={props.onClose}
    >
      <Stack>
        <Text>
          Send this link to {user.email} yourself. It sets their password once,
          works until {formatTime(expiresAt)}, and is not shown again.
        </Text>
        <CopyField label="One-time link" value={location.origin + path} />
        <Button ml="auto" onClick={props.onClose}>
          Done
        </Button>
      </Stack>
    </Modal>
  );
}
