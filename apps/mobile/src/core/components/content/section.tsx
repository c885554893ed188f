import type { ReactNode } from 'react';

import { spacing } from '@/core/theme';

import { Column } from '../basics/stacks';
import { Text } from '../basics/text';

export function SectionHeading({ title }: { title: string }) {
  return (
    <Text headingLevel={2} variant="detail" strong muted>
      {title}
    </Text>
  );
}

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
      <SectionHeading title={title} />
      <Column>{children}</Column>
    </Column>
  );
}
