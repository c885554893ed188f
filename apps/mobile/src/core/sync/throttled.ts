/** Runs at once, and then at most once a gap; the last call is never lost. */
export function throttled(work: () => void, gapMs: number) {
  let isResting = false;
  let isDue = false;
  return function run() {
    isDue = isResting;
    if (isResting) return;
    isResting = true;
    setTimeout(() => {
      isResting = false;
      if (isDue) run();
    }, gapMs);
    work();
  };
}
