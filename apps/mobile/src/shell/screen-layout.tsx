import type { ReactElement } from 'react';

import { type Screen, ScreenContext } from '@/core/screen-store';

export const screenLayout = (props: {
  navigation: Screen;
  children: ReactElement;
}) => <ScreenContext value={props.navigation}>{props.children}</ScreenContext>;
