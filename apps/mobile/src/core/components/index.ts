// By name, since `export *` would run every module when the app starts.
export { DoubleTapGuard } from './basics/double-tap-guard';
export { type Glyph, Icon, RoundIcon } from './basics/icon';
export {
  ALARM_STATE_LOOKS,
  ASSET_STATUS_LOOKS,
  ASSET_TYPE_ICONS,
  type Look,
  SEVERITY_LOOKS,
} from './basics/looks';
export { Press } from './basics/press';
export { Column, Row } from './basics/stacks';
export { Strong, Text } from './basics/text';
export {
  AlarmStateBadge,
  AssetStatusBadge,
  Badge,
  QueuedBadge,
  SeverityBadge,
} from './content/badge';
export { Banner, Card } from './content/card';
export { CutShortNote } from './content/cut-short-note';
export { EmptyState, ErrorState } from './content/empty-state';
export { Fact, ListRow } from './content/list-row';
export { Section } from './content/section';
export { Shimmer } from './content/shimmer';
export { Timeline, type TimelineStop } from './content/timeline';
export { VideoPlayer } from './content/video-player';
export { ActionTile } from './controls/action-tile';
export { type Action, Button, type ButtonProps } from './controls/button';
export { Chip, ChoiceChips, SegmentedControl } from './controls/choices';
export { IconButton } from './controls/icon-button';
export { SwitchRow } from './controls/switch-row';
export { FieldError, FieldFrame } from './forms/field-frame';
export { FormScrollView } from './forms/form-scroll-view';
export { FormTextField } from './forms/form-text-field';
export { SearchField } from './forms/search-field';
export { SearchSelectField } from './forms/search-select-field';
export { SelectField } from './forms/select-field';
export { TextField } from './forms/text-field';
export { TimeSheet } from './forms/time-sheet';
export { confirmDiscard, useDiscardGuard } from './forms/use-discard-guard';
export { BelowFold } from './layout/below-fold';
export { List } from './layout/body';
export { FrostedPanel } from './layout/frosted-panel';
export { goBack, Page } from './layout/page';
export { Tiles } from './layout/tiles';
export { TitleBlock, TitleHoldContext } from './layout/title-block';
export { openInBrowser } from './overlays/open-in-browser';
export { OverlayHost } from './overlays/overlay-host';
export { Sheet } from './overlays/sheet';
export {
  confirm,
  dismissNotice,
  dismissOverlays,
  showNotice,
} from './overlays/overlay-store';
