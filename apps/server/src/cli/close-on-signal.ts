/** Closes cleanly at SIGINT or SIGTERM; a second signal ends the process. */
export function closeOnSignal(close: () => Promise<void>) {
  const signals = ['SIGINT', 'SIGTERM'] as const;
  const onSignal = () => {
    for (const signal of signals) process.off(signal, onSignal);
    void close().then(() => process.exit(0));
  };
  for (const signal of signals) process.on(signal, onSignal);
}
