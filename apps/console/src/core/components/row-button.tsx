import { Button, type ButtonProps } from '@mantine/core';
import { Link } from 'react-router';

const LOOK = { variant: 'subtle', size: 'xs' };

/** A quiet action beside a record. */
export const RowButton = (props: ButtonProps & { onClick: () => void }) => (
  <Button {...LOOK} {...props} />
);

export const RowLink = (props: ButtonProps & { to: string }) => (
  <Button component={Link} {...LOOK} {...props} />
);
