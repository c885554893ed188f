import type { ProblemCode } from '@fault-tracker/contract';

import { ProblemError } from '../problem';

export type Task = (input: never) => unknown;

/** A refusal travels as a value, because an error loses its class between threads. */
export type Outcome =
  { result: unknown } | { code: ProblemCode; detail: string };

/** The worker's side of `runInWorker`. */
export const taskHandler =
  (tasks: Record<string, Task>) =>
  async ({ name, input }: { name: string; input: never }): Promise<Outcome> => {
    const task = tasks[name];
    if (!task) throw new Error(`No worker task is called ${name}`);
    try {
      return { result: await task(input) };
    } catch (error) {
      if (!(error instanceof ProblemError)) throw error;
      return { code: error.code, detail: error.message };
    }
  };
