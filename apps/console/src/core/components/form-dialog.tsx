import { Button, Group, Modal, Stack } from '@mantine/core';
import type { ReactNode } from 'react';

import { LeaveGuard } from './leave-guard';
import { SaveFailure } from './save-failure';

interface Props {
  title: string;
  submitLabel: string;
  /** While true, only Cancel and the close button dismiss the dialog. */
  dirty?: boolean;
  destructive?: boolean;
  write: { isPending: boolean; error: Error | null };
  onSubmit: () => void;
  onClose: () => void;
  onReplace?: () => void;
  children: ReactNode;
}

export function FormDialog(props: Props) {
  const { dirty, write, onClose } = props;
  // Closed during its write, it would lose the answer: an error, or a secret.
  const holds = dirty === true || write.isPending;
  return (
    <Modal
      opened
      size={props.destructive ? 'md' : 'lg'}
      title={props.title}
      onClose={onClose}
      closeOnClickOutside={!holds}
      closeOnEscape={!holds}
      closeButtonProps={{ 'aria-label': 'Close', disabled: write.isPending }}
    >
      {dirty && <LeaveGuard when />}
      <form
        noValidate
        onSubmit={(event) => {
          event.preventDefault();
          props.onSubmit();
        }}
      >
        <Stack>
          {props.children}
          <SaveFailure error={write.error} onReplace={props.onReplace} />
          <Group justify="end" gap="xs">
            <Button
              variant="default"
              disabled={write.isPending}
              onClick={onClose}
            >
              Cancel
            </Button>
            <Button
              type="submit"
              color={props.destructive ? 'red' : undefined}
              loading={write.isPending}
            >
              {props.submitLabel}
            </Button>
          </Group>
        </Stack>
      </form>
    </Modal>
  );
}
