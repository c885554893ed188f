import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { sizes } from '@/core/theme';

import { Row } from '../basics/stacks';

/** Up to four equal tiles in a row; two where the screen is narrow or text large. */
export function Tiles({ children }: { children: ReactNode }) {
  const { width, fontScale } = useWindowDimensions();
  const tiles = Children.toArray(children);
  const fitInOneRow =
    tiles.length * sizes.tile * fontScale <= Math.min(width, sizes.pageWidth);
  return (
    <Row wrap align="stretch">
      {tiles.map((tile, index) => (
        <View
          key={index}
          style={{ flexGrow: 1, flexBasis: fitInOneRow ? 0 : '40%' }}
        >
          {tile}
        </View>
      ))}
    </Row>
  );
}
