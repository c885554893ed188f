import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useCore } from '../../core-context';
import type { View, ViewStore } from '../view/view-store';

/** Where given, the hooks below read this in place of the sync's own view. */
export const ViewContext = createContext<ViewStore | null>(null);

export function useView<Value>(select: (view: View) => Value) {
  const { view } = useCore().sync;
  return useStore(use(ViewContext) ?? view, select);
}

/** As `useView`, for a list: it stays the same array while its items do. */
export const useViewList = <Item>(select: (view: View) => Item[]) =>
  useView(useShallow(select));
