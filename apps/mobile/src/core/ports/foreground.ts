import { AppState } from 'react-native';

import type { Foreground } from './types';

export const foreground: Foreground = {
  isActive: () => AppState.currentState !== 'background',
  onChange(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state !== 'background'),
    );
    return () => subscription.remove();
  },
};
