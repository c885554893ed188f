import type { Tabs } from './types';

/** A phone runs one copy of the app. */
export const tabs: Tabs = {
  exclusive: (_name, work) => work(),
  announce: () => undefined,
  onNews: () => () => undefined,
};
