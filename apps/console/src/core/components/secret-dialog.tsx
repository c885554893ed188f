import { Button, Modal, Stack } from '@mantine/core';
import type { ReactNode } from 'react';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Holds what is shown only once, so no stray click or key closes it. */
export const SecretDialog = ({ title, onClose, children }: Props) => (
  <Modal
    opened
    size="xl"
    title={title}
    closeOnClickOutside={false}
    closeOnEscape={false}
    onClose={onClose}
  >
    <Stack gap="lg">
      {children}
      <Button ml="auto" onClick={onClose}>
        Done
      </Button>
    </Stack>
  </Modal>
);
