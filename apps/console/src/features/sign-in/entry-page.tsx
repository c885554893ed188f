import { Container } from '@mantine/core';
import type { ComponentProps } from 'react';

import { Page } from '../../core/components/page';

/** A narrow page for someone who is not signed in. */
export const EntryPage = (props: ComponentProps<typeof Page>) => (
  <Container component="main" size={440} pt="14vh" pb="xl">
    <Page {...props} />
  </Container>
);
