import type { ReactNode } from 'react';

import { spacing } from '@/core/theme';

import { Column } from '../basics/stacks';
import { Text } from '../basics/text';

/** A heading over its content. The children touch, as list rows should. */
export function Section({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  return (
    <Column gap="sm" style={{ marginTop: spacing.xs }}>
      <Text headingLevel={2} variant="detail" strong muted>
        {title}
      </Text>
      <Column>{children}</Column>
    </Column>
  );
}
