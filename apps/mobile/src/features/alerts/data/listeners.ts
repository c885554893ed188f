/** Listeners of one kind of event; what came before the first is kept for it. */
export function createListeners<Event>() {
  const listeners = new Set<(event: Event) => void>();
  const early: Event[] = [];
  return {
    add(listener: (event: Event) => void) {
      listeners.add(listener);
      early.splice(0).forEach(listener);
      return () => void listeners.delete(listener);
    },
    emit(event: Event) {
      if (listeners.size === 0) early.push(event);
      for (const listener of listeners) listener(event);
    },
  };
}
