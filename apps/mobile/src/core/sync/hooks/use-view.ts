import { useShallow } from 'zustand/react/shallow';

import { useCore } from '../../core-context';
import { useScreenStore } from '../../screen-store';
import type { View } from '../view/view-store';

export const useView = <Value>(select: (view: View) => Value) =>
  useScreenStore(useCore().sync.view, select);

/** As `useView`, for a list: it stays the same array while its items do. */
export const useViewList = <Item>(select: (view: View) => Item[]) =>
  useView(useShallow(select));
