import { sizes, spacing } from '@/core/theme';

import type { Inset } from '../canvas/props';

/** The search field with the margins around it. */
export const SEARCH_HEIGHT = sizes.search + 2 * spacing.gutter;
export const HANDLE_HEIGHT = spacing.lg;

const BANNER_HEIGHT = 2 * spacing.xxl;
/** The map's two buttons, which stand above the sheet. */
const CONTROLS_HEIGHT = 2 * sizes.touch + spacing.sm;
const EDGE = spacing.xl;
/** Shares of the screen; the last snap is all of it below the search. */
const SNAPS = { low: 0.3, middle: 0.6, highestLow: 0.65 };

export interface PanelLayout {
  isWide: boolean;
  /** The heights at which the sheet rests. */
  snaps: [number, number, number];
  inset: Inset;
  /** The shares of the map behind the search field and the lowest panel. */
  covered: { top: number; bottom: number; left: number };
}

interface Screen {
  width: number;
  height: number;
  /** Of what the sheet must show whole even at its lowest. */
  headHeight: number;
  hasBanner: boolean;
}

export function layOutPanels(screen: Screen): PanelLayout {
  const { width, height, headHeight, hasBanner } = screen;
  const full = Math.max(height - SEARCH_HEIGHT, sizes.touch);
  const head = HANDLE_HEIGHT + headHeight + spacing.gutter;
  const low = Math.min(
    Math.max(height * SNAPS.low, head),
    height * SNAPS.highestLow,
    full - 2,
  );
  const middle = Math.min(Math.max(height * SNAPS.middle, low + 1), full - 1);
  const snaps: PanelLayout['snaps'] = [low, middle, full];

  if (width >= sizes.wide) {
    const left = sizes.sidePanel + 2 * EDGE;
    const inset = { top: EDGE, right: EDGE, bottom: EDGE, left };
    const covered = {
      top: 0,
      bottom: 0,
      left: (sizes.sidePanel + spacing.gutter) / width,
    };
    return { isWide: true, snaps, inset, covered };
  }
  const top = SEARCH_HEIGHT + (hasBanner ? BANNER_HEIGHT : 0) + spacing.gutter;
  // A map cannot fit anything into no room at all.
  const bottom = Math.min(
    low + CONTROLS_HEIGHT + sizes.touch / 2,
    height - top - sizes.touch,
  );
  const inset = { top, right: EDGE, bottom: Math.round(bottom), left: EDGE };
  const covered = {
    top: (SEARCH_HEIGHT - spacing.gutter) / height,
    bottom: low / height,
    left: 0,
  };
  return { isWide: false, snaps, inset, covered };
}
