import type { AssetType, TrackSide } from '@fault-tracker/contract';

const LOCALE = 'en-GB';

const dateTime = new Intl.DateTimeFormat(LOCALE, {
  dateStyle: 'medium',
  timeStyle: 'short',
});
const languageNames = new Intl.DisplayNames(LOCALE, { type: 'language' });

export const formatTime = (iso: string) => dateTime.format(new Date(iso));

export const formatNumber = (value: number) => value.toLocaleString(LOCALE);

export const formatMegabytes = (bytes: number) => `${bytes / 1024 / 1024} MB`;

export const countOf = (count: number, noun: string) =>
  `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;

export function languageName(tag: string): string {
  try {
    return languageNames.of(tag) ?? tag;
  } catch {
    // The contract takes some tags that Intl does not.
    return tag;
  }
}

export const ASSET_TYPE_LABELS: Record<AssetType, string> = {
  signal: 'Signal',
  points: 'Points',
  track_circuit: 'Track circuit',
  axle_counter: 'Axle counter',
  interlocking: 'Interlocking',
  level_crossing: 'Level crossing',
  power: 'Power supply',
  other: 'Other',
};

export const TRACK_SIDE_LABELS: Record<TrackSide, string> = {
  left: 'Left',
  right: 'Right',
  none: 'Not recorded',
};

/** Labels by value, as the `data` of a select. */
export const optionsOf = (labels: Record<string, string>) =>
  Object.entries(labels).map(([value, label]) => ({ value, label }));
