import type { AssetStatus, LngLat, Position } from '@fault-tracker/contract';
import type { ReactNode } from 'react';

import type { Bounds, Viewport } from '../../domain/bounds';

/** How much of each edge is covered by panels. */
export interface Inset {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapCanvasProps {
  label: string;
  /** The map moves there whenever this is a new object. */
  focus: Bounds;
  inset: Inset;
  onViewportChange: (viewport: Viewport) => void;
  children: ReactNode;
}

export interface MapMarkerProps extends Position {
  label: string;
  /** Higher ones are drawn on top. */
  layer: number;
  onPress?: (() => void) | undefined;
  /** What the children show; the marker is drawn again when it changes. */
  status?: AssetStatus;
  children: ReactNode;
}

export interface MapLineProps {
  points: LngLat[];
  color: string;
  width: number;
  /** Higher ones are drawn on top. */
  layer: number;
}
