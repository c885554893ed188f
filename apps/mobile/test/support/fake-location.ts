/** A location port that a test drives with `moveTo` and `report`. */
export function fakeLocation() {
  const watchers = new Set();
  let state = { status: 'searching' };
  function report(next) {
    state = next;
    for (const watcher of watchers) watcher(state);
  }
  return {
    watchers,
    report,
    moveTo: (position, accuracyM = 5) =>
      report({ status: 'found', fix: { ...position, accuracyM } }),
    watch(onChange) {
      watchers.add(onChange);
      onChange(state);
      return () => void watchers.delete(onChange);
    },
  };
}
