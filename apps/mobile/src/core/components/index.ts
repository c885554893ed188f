export * from './basics/double-tap-guard';
export * from './basics/icon';
export * from './basics/looks';
export * from './basics/press';
export * from './basics/stacks';
export * from './basics/text';
export * from './content/badge';
export * from './content/card';
export * from './content/cut-short-note';
export * from './content/empty-state';
export * from './content/list-row';
export * from './content/section';
export * from './content/shimmer';
export * from './content/timeline';
export * from './content/video-player';
export * from './controls/action-tile';
export * from './controls/button';
export * from './controls/choices';
export * from './controls/icon-button';
export * from './controls/switch-row';
export * from './forms/field-frame';
export { FormScrollView } from './forms/form-scroll-view';
export * from './forms/form-text-field';
export * from './forms/search-field';
export * from './forms/select-field';
export * from './forms/text-field';
export * from './forms/time-sheet';
export * from './forms/use-discard-guard';
export * from './layout/below-fold';
export * from './layout/body';
export * from './layout/frosted-panel';
export * from './layout/page';
export * from './layout/tiles';
export * from './layout/title-block';
export * from './overlays/open-in-browser';
export * from './overlays/overlay-host';
export * from './overlays/sheet';
export {
  confirm,
  dismissNotice,
  dismissOverlays,
  showNotice,
} from './overlays/overlay-store';
