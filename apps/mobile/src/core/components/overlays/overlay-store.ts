import { create } from 'zustand';

import type { Tone } from '@/core/theme';

export interface Notice {
  tone: Tone;
  title: string;
  message?: string | undefined;
  /** A notice with an action, or a critical one, stays until it is dismissed. */
  action?: { label: string; onPress: () => void } | undefined;
  /** Names its subject. Only a notice about the same subject replaces it. */
  key?: string;
}

export type ShownNotice = Notice & { key: string };

export interface Question {
  title: string;
  message?: string | undefined;
  confirmLabel: string;
  destructive?: boolean;
}

interface Overlays {
  /** In the order in which they are shown. */
  notices: ShownNotice[];
  question: (Question & { answer: (confirmed: boolean) => void }) | null;
  /** Every open sheet is a host; only the last one can be seen. */
  hosts: string[];
}

export const useOverlays = create<Overlays>(() => ({
  notices: [],
  question: null,
  hosts: [],
}));

/** The key of plain answers to the user's own taps, which replace each other. */
const ANSWER = 'answer';

const RANKS: Partial<Record<Tone, number>> = { critical: 1, major: 2 };
const rankOf = ({ key, tone }: ShownNotice) =>
  key === ANSWER ? 0 : (RANKS[tone] ?? 3);

/** Adds a notice to those that are unread: the worst first, then the oldest. */
export function showNotice(notice: Notice) {
  const key = notice.key ?? (notice.action ? notice.title : ANSWER);
  useOverlays.setState(({ notices }) => ({
    notices: [
      ...notices.filter((other) => other.key !== key),
      { ...notice, key },
    ].sort((a, b) => rankOf(a) - rankOf(b)),
  }));
}

export const dismissNotice = (key: string) =>
  useOverlays.setState(({ notices }) => ({
    notices: notices.filter((notice) => notice.key !== key),
  }));

export function dismissOverlays() {
  useOverlays.setState({ notices: [] });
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
