import { createContext, use } from 'react';
import { type StoreApi, useStore } from 'zustand';

export interface Screen {
  isFocused(): boolean;
  addListener(type: 'focus', listener: () => void): () => void;
}

/** The screen that a component is part of; null for what is above them all. */
export const ScreenContext = createContext<Screen | null>(null);

/** However many components read the store, the screen is asked only once. */
function whileInFront<State>(screen: Screen, store: StoreApi<State>) {
  const listeners = new Set<Parameters<typeof store.subscribe>[0]>();
  let stops: (() => void)[] = [];
  const tell = (state = store.getState(), before = state) =>
    listeners.forEach((listener) => listener(state, before));

  const subscribe: typeof store.subscribe = (listener) => {
    if (listeners.size === 0) {
      stops = [
        store.subscribe((...change) => screen.isFocused() && tell(...change)),
        screen.addListener('focus', () => tell()),
      ];
    }
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) stops.forEach((stop) => stop());
    };
  };
  return { ...store, subscribe };
}

const sources = new WeakMap<Screen, Map<object, unknown>>();

function sourceFor<State>(screen: Screen, store: StoreApi<State>) {
  const own = sources.get(screen) ?? new Map<object, unknown>();
  if (!own.has(store)) {
    sources.set(screen, own.set(store, whileInFront(screen, store)));
  }
  return own.get(store) as StoreApi<State>;
}

/** As `useStore`, but a screen behind another rests until it returns. */
export function useScreenStore<State, Value>(
  store: StoreApi<State>,
  select: (state: State) => Value,
) {
  const screen = use(ScreenContext);
  return useStore(screen ? sourceFor(screen, store) : store, select);
}
