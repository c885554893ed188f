import { assetIdSchema, entryTextSchema } from '@fault-tracker/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

import { goBack, useDiscardGuard } from '@/core/components';
import { useFailureNotice } from '@/core/failures/use-failure-notice';
import { useServices } from '@/wiring';

import { type Draft, draftSchema, type EditorTarget } from '../../domain/draft';

const formSchema = draftSchema.extend({
  assetId: assetIdSchema,
  text: entryTextSchema,
});

/** The editor's form, which keeps every change as a draft on the phone. */
export function useEntryForm(target: EditorTarget, initial: Draft) {
  const { logbook } = useServices();
  const noticeFailure = useFailureNotice();
  const [isDraftKept, setDraftKept] = useState(true);
  const [isSaved, setSaved] = useState(false);
  const { control, handleSubmit, subscribe, formState } = useForm({
    defaultValues: initial,
    resolver: zodResolver(formSchema),
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        async callback({ values }) {
          setDraftKept((await logbook.keepDraft(target, values)).isOk());
        },
      }),
    [logbook, subscribe, target],
  );

  const save = handleSubmit(async (draft) => {
    const saved = await logbook.save(target, draft);
    noticeFailure(saved);
    setSaved(saved.isOk());
  });

  useDiscardGuard(!isDraftKept && !isSaved);
  useEffect(() => {
    if (isSaved) goBack();
  }, [isSaved]);

  return {
    control,
    save,
    isSaving: formState.isSubmitting || isSaved,
    isDraftKept,
  };
}
