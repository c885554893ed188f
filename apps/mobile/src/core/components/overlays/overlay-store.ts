import { create } from 'zustand';

import type { Tone } from '@/core/theme';

export interface Notice {
  tone: Tone;
  title: string;
  message?: string | undefined;
  /** A notice with an action, or a critical one, stays until it is dismissed. */
  action?: { label: string; onPress: () => void } | undefined;
}

export interface Question {
  title: string;
  message?: string | undefined;
  confirmLabel: string;
  destructive?: boolean;
}

interface Overlays {
  notice: Notice | null;
  question: (Question & { answer: (confirmed: boolean) => void }) | null;
  /** Every open sheet is a host; only the last one can be seen. */
  hosts: string[];
}

export const useOverlays = create<Overlays>(() => ({
  notice: null,
  question: null,
  hosts: [],
}));

/** Shows the app's one notice, in place of the one before. */
export const showNotice = (notice: Notice) => useOverlays.setState({ notice });

export const dismissNotice = () => useOverlays.setState({ notice: null });

export function dismissOverlays() {
  dismissNotice();
  useOverlays.getState().question?.answer(false);
}

/** Resolves to false when the user cancels, or another question follows. */
export function confirm(question: Question): Promise<boolean> {
  useOverlays.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean) => {
      useOverlays.setState({ question: null });
      resolve(confirmed);
    };
    useOverlays.setState({ question: { ...question, answer } });
  });
}
