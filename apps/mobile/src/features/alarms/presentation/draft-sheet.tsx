import type { ReactNode } from 'react';

import { type Action, Button, confirmDiscard, Sheet } from '@/core/components';
import { DraftNotices, type OpenDraft } from '@/core/drafts';

interface DraftSheetProps {
  /** Names the sheet and its button. */
  action: Omit<Action, 'onPress'>;
  subtitle: string;
  draft: Pick<OpenDraft<unknown>, 'kept' | 'discard'>;
  form: { submit: () => void; isSubmitting: boolean; isAtRisk: boolean };
  /** Above the button, where it is seen however the sheet is scrolled. */
  footnote?: ReactNode;
  onCancel: () => void;
  children: ReactNode;
}

/** A form in a sheet. It asks before closing only if its draft is not stored. */
export function DraftSheet({
  action,
  subtitle,
  draft,
  form: { submit, isSubmitting, isAtRisk },
  footnote,
  onCancel,
  children,
}: DraftSheetProps) {
  async function cancel() {
    if (!isAtRisk || (await confirmDiscard())) onCancel();
  }
  return (
    <Sheet
      title={action.label}
      subtitle={subtitle}
      onClose={cancel}
      footer={
        <>
          {footnote}
          <Button {...action} busy={isSubmitting} onPress={submit} />
        </>
      }
    >
      <DraftNotices draft={draft} isAtRisk={isAtRisk} />
      {children}
    </Sheet>
  );
}
