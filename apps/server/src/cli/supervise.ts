import type { Server } from '../server';

/** Twice what requests under way are given. */
const STOP_MS = 20_000;

function exitWith(line: string): never {
  console.error(line);
  process.exit(1);
}

/**
 * Closes cleanly at SIGINT or SIGTERM; a second signal ends the process. It
 * exits with 1 if the database is stuck, so that it can be restarted.
 */
export function supervise({
  runtime,
  close,
}: Pick<Server, 'runtime' | 'close'>) {
  void runtime.database.watch().then(({ message }) => exitWith(message));

  const signals = ['SIGINT', 'SIGTERM'] as const;
  const onSignal = () => {
    for (const signal of signals) process.off(signal, onSignal);
    setTimeout(
      exitWith,
      STOP_MS,
      'Stopped without waiting any longer for the database. Every answered write is stored.',
    );
    void close().then(() => process.exit(0));
  };
  for (const signal of signals) process.on(signal, onSignal);
}
