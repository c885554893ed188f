import { type Session, sessionSchema } from '@fault-tracker/contract';
import { useSyncExternalStore } from 'react';

// In localStorage, so that every tab renews the same tokens.
const KEY = 'fault-tracker.console.session.v1';

const listeners = new Set<() => void>();

function read(): Session | null {
  const stored: unknown = JSON.parse(localStorage.getItem(KEY) ?? 'null');
  return sessionSchema.safeParse(stored).data ?? null;
}

let current = read();

function reread() {
  current = read();
  for (const listener of listeners) listener();
}

window.addEventListener('storage', ({ key }) => {
  if (key === KEY || key === null) reread();
});

export const session = {
  get: () => current,
  set(next: Session | null) {
    if (next) localStorage.setItem(KEY, JSON.stringify(next));
    else localStorage.removeItem(KEY);
    reread();
  },
  subscribe(listener: () => void) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};

export const useSignedInUser = () =>
  useSyncExternalStore(session.subscribe, session.get)?.user;
