import { useCore } from '../core-context';
import { useScreenStore } from '../screen-store';

/** Something that follows from the time; it renders again only when it changes. */
export const useClockValue = <Value>(select: (now: number) => Value) =>
  useScreenStore(useCore().clock.displayed, select);

/** The server's time, renewed often enough for a text such as "4 min". */
export const useNow = () => useClockValue((now) => now);
