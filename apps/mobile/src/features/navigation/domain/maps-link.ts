import type { Position } from '@fault-tracker/contract';

/** A link that the phone's own maps app opens at a destination. */
export const mapsLinkOf = ({ lat, lng }: Position, platform: string) =>
  platform === 'ios'
    ? `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=d`
    : `geo:${lat},${lng}?q=${lat},${lng}`;
