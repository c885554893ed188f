import { Button, Group, Modal, Text } from '@mantine/core';
import { useBeforeUnload, useBlocker } from 'react-router';

/** Asks before the page is left with changes that are not saved. */
export function LeaveGuard({ when }: { when: boolean }) {
  const blocker = useBlocker(when);
  useBeforeUnload((event) => {
    if (when) event.preventDefault();
  });
  return (
    blocker.state === 'blocked' && (
      <Modal opened title="Leave this page?" onClose={blocker.reset}>
        <Text>Your changes are not saved.</Text>
        <Group justify="end" gap="xs" mt="md">
          <Button variant="default" onClick={() => blocker.reset()}>
            Stay
          </Button>
          <Button color="red" onClick={() => blocker.proceed()}>
            Leave
          </Button>
        </Group>
      </Modal>
    )
  );
}
