import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { type DefaultValues, type FieldValues, useForm } from 'react-hook-form';
import type * as z from 'zod';

import { useDiscardGuard } from '../components/forms/use-discard-guard';
import { useFailureNotice } from '../failures/use-failure-notice';
import type { Command } from '../sync';
import type { OpenDraft } from './use-draft';

interface DraftForm<Draft, Values, Checked> {
  draft: OpenDraft<Draft>;
  initial: NoInfer<Omit<Draft, 'id'> & DefaultValues<Values>>;
  schema: z.ZodType<Checked, Values>;
  /** Null where there is nothing to send. */
  commandOf(values: Checked): Command | null;
  /** The id of a refused write that the form was filled from. */
  replaces?: string;
  /** The command is stored in the queue. */
  onSubmitted(): void;
  failureTitle?: string;
}

/** A form that keeps every change on the phone until it is submitted. */
export function useDraftForm<
  Draft,
  Values extends FieldValues,
  Checked extends FieldValues,
>({ draft, initial, schema, ...form }: DraftForm<Draft, Values, Checked>) {
  const noticeFailure = useFailureNotice(form.failureTitle);
  const [isKept, setKept] = useState(true);
  const [isSubmitted, setSubmitted] = useState(false);
  // A change after the submit would bring back a draft whose id is used up.
  const isLeaving = useRef(false);
  const { control, handleSubmit, subscribe, formState } = useForm<
    Values,
    unknown,
    Checked
  >({
    defaultValues: initial,
    resolver: zodResolver(schema),
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        async callback({ values }) {
          if (isLeaving.current) return;
          setKept((await draft.keep(values as Draft & Values)).isOk());
        },
      }),
    [draft, subscribe],
  );

  async function send(values: Checked) {
    const command = form.commandOf(values);
    isLeaving.current = true;
    if (command) {
      isLeaving.current = noticeFailure(
        await draft.submit(command, form.replaces),
      ).isOk();
    }
    setSubmitted(isLeaving.current);
  }

  const isAtRisk = !isKept && !isSubmitted;
  useDiscardGuard(isAtRisk);
  const onSubmitted = useEffectEvent(form.onSubmitted);
  useEffect(() => {
    if (isSubmitted) onSubmitted();
  }, [isSubmitted]);

  return {
    control,
    submit: () => handleSubmit(send)(),
    isSubmitting: formState.isSubmitting || isSubmitted,
    /** The phone could not store the last change. */
    isAtRisk,
  };
}
