import { createContext, use, useMemo } from 'react';
import { type StoreApi, useStore } from 'zustand';

export interface Screen {
  isFocused(): boolean;
  addListener(type: 'focus', listener: () => void): () => void;
}

/** The screen that a component is part of; null for what is above them all. */
export const ScreenContext = createContext<Screen | null>(null);

function whileInFront<State>(screen: Screen, store: StoreApi<State>) {
  function subscribe(listener: (state: State, before: State) => void) {
    const stops = [
      store.subscribe((...change) => screen.isFocused() && listener(...change)),
      screen.addListener('focus', () =>
        listener(store.getState(), store.getState()),
      ),
    ];
    return () => stops.forEach((stop) => stop());
  }
  return { ...store, subscribe };
}

/** As `useStore`, but a screen behind another rests until it returns. */
export function useScreenStore<State, Value>(
  store: StoreApi<State>,
  select: (state: State) => Value,
) {
  const screen = use(ScreenContext);
  const source = useMemo(
    () => (screen ? whileInFront(screen, store) : store),
    [screen, store],
  );
  return useStore(source, select);
}
