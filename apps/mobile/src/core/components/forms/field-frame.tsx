import type { ReactNode } from 'react';

import { Column } from '../basics/stacks';
import { Text } from '../basics/text';

export interface FieldFrameProps {
  label: string;
  hint?: string | undefined;
  error?: string | undefined;
  /** Leaves the label to screen readers, where the page already says it. */
  hideLabel?: boolean | undefined;
}

/** The label above an input, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  hideLabel,
  children,
}: FieldFrameProps & { children: ReactNode }) {
  return (
    <Column gap="sm">
      {!hideLabel && (
        <Text variant="detail" strong muted>
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <FieldError message={error} />
      ) : (
        !!hint && (
          <Text variant="caption" muted>
            {hint}
          </Text>
        )
      )}
    </Column>
  );
}

export function FieldError({ message }: { message: string }) {
  return (
    <Text
      role="alert"
      aria-live="polite"
      variant="detail"
      tone="critical"
      strong
    >
      {message}
    </Text>
  );
}
