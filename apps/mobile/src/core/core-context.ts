import { createContext, useContext } from 'react';

import type { Core } from './create-core';

export const CoreContext = createContext<Core | null>(null);

export function useCore(): Core {
  const core = useContext(CoreContext);
  if (!core) throw new Error('There is no ServicesProvider above this hook');
  return core;
}
