import { notifications } from '@mantine/notifications';

const closeButtonProps = { 'aria-label': 'Dismiss' };

export const showDone = (message: string) =>
  notifications.show({ message, color: 'green', closeButtonProps });

export const showFailure = ({ message }: Error) =>
  notifications.show({
    message,
    color: 'red',
    autoClose: 12_000,
    closeButtonProps,
  });
