import { type ReactElement, useLayoutEffect, useState } from 'react';
import { createStore } from 'zustand';

import { ViewContext } from '@/core/sync';
import { useServices } from '@/wiring';

interface Props {
  navigation: {
    isFocused(): boolean;
    addListener(type: 'focus', listener: () => void): () => void;
  };
  children: ReactElement;
}

/** A screen behind another hears of no change, and catches up on its return. */
function RestingScreen({ navigation, children }: Props) {
  const { view } = useServices().sync;
  const [heard] = useState(() => createStore(() => view.getState()));

  useLayoutEffect(() => {
    function follow() {
      if (navigation.isFocused()) heard.setState(view.getState(), true);
    }
    follow();
    const stops = [
      view.subscribe(follow),
      navigation.addListener('focus', follow),
    ];
    return () => stops.forEach((stop) => stop());
  }, [navigation, view, heard]);

  return <ViewContext value={heard}>{children}</ViewContext>;
}

export const restingLayout = (props: Props) => <RestingScreen {...props} />;
