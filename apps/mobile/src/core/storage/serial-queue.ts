import { limitAsync } from 'es-toolkit/promise/limitAsync';

type SerialQueue = <Value>(work: () => Promise<Value>) => Promise<Value>;

/** Runs pieces of work one after another, in the order they were given. */
export const createSerialQueue = () =>
  limitAsync((work: () => Promise<unknown>) => work(), 1) as SerialQueue;
