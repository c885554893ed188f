import type { ReactElement } from 'react';

import { type Screen, ScreenContext } from '@/core/screen-store';

import { Coverable } from './covered-screens';

export const screenLayout = (props: {
  navigation: Screen;
  children: ReactElement;
}) => (
  <ScreenContext value={props.navigation}>
    <Coverable>{props.children}</Coverable>
  </ScreenContext>
);
